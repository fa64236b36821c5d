import { defineError } from "../errors/defineError"

export const supplierErrors = {
  shared_supplier_name: defineError<{ supplierId: string }>(
    422,
    () =>
      "Este restaurante também atende outras empresas, por isso o nome não pode ser alterado."
  ),
}
