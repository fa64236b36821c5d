import { defineError } from "../errors/defineError"

export const membershipErrors = {
  duplicate_membership: defineError<{ membershipId: string; name: string }>(
    409,
    ({ name }) => `Este e-mail já tem acesso à empresa, como ${name}.`
  ),
  email_not_editable: defineError<{ membershipId: string }>(
    422,
    () =>
      "O e-mail não pode ser alterado. Remova o acesso já concedido e conceda outro."
  ),
  last_administrator: defineError<{ membershipId: string }>(
    422,
    () =>
      "A empresa precisa de pelo menos um administrador. Conceda esse perfil a outra pessoa primeiro."
  ),
}
