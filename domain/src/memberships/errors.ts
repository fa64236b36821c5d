export const membershipErrors = {}
