export const ratingRoutes = {}
