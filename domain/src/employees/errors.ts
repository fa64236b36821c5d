export const employeeErrors = {}
