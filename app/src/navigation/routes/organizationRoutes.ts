export const organizationRoutes = {}
