export const teamErrors = {}
