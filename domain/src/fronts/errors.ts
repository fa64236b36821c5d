export const frontErrors = {}
