import { defineError } from "../errors/defineError"

export const settingsErrors = {
  prices_required: defineError<{ companyId: string }>(
    422,
    () => "Informe os três preços. Sem eles, a empresa não pode fazer pedidos."
  ),
}
