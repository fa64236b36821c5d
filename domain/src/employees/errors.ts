import { defineError } from "../errors/defineError"

export const employeeErrors = {
  duplicate_registration: defineError<{
    registration: string
    fullName: string
    active: boolean
  }>(409, ({ registration, fullName, active }) =>
    active
      ? `A matrícula ${registration} já é de ${fullName}.`
      : `A matrícula ${registration} é do cadastro desativado de ${fullName}. Reative-o ou use outra matrícula.`
  ),
  inactive_team: defineError<{ teamName: string }>(
    422,
    ({ teamName }) =>
      `A equipe ${teamName} está desativada. Escolha outra equipe ou reative-a.`
  ),
}
