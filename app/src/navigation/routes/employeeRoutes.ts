export const employeeRoutes = {}
