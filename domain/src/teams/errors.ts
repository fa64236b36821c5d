import { defineError } from "../errors/defineError"
import { formatNumber } from "../format/numbers"

export const teamErrors = {
  duplicate_team_name: defineError<{ name: string; active: boolean }>(
    409,
    ({ name, active }) =>
      active
        ? `Já existe uma equipe chamada ${name} nesta empresa.`
        : `Já existe uma equipe desativada chamada ${name}. Reative-a ou use outro nome.`
  ),
  team_has_active_employees: defineError<{
    teamName: string
    employeeCount: number
  }>(422, ({ teamName, employeeCount }) =>
    employeeCount === 1
      ? `A equipe ${teamName} tem 1 funcionário ativo. Mova-o para outra equipe ou desative-o primeiro.`
      : `A equipe ${teamName} tem ${formatNumber(employeeCount)} funcionários ativos. Mova-os para outra equipe ou desative-os primeiro.`
  ),
  invalid_supervisor: defineError<{
    supervisorUserId: string
    frontName: string
  }>(
    422,
    ({ frontName }) =>
      `Só um supervisor com acesso à frente ${frontName} pode assumir a equipe.`
  ),
}
