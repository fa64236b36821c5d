export const dashboardRoutes = {}
