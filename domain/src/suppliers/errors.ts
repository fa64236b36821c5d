export const supplierErrors = {}
