import { defineError } from "../errors/defineError"
import { formatNumber } from "../format/numbers"

export const frontErrors = {
  duplicate_front_name: defineError<{ name: string; active: boolean }>(
    409,
    ({ name, active }) =>
      active
        ? `Já existe uma frente chamada ${name}.`
        : `Já existe uma frente desativada chamada ${name}. Reative-a ou use outro nome.`
  ),
  front_has_active_teams: defineError<{ frontName: string; teamCount: number }>(
    422,
    ({ frontName, teamCount }) =>
      teamCount === 1
        ? `A frente ${frontName} tem 1 equipe ativa. Mova-a para outra frente ou desative-a primeiro.`
        : `A frente ${frontName} tem ${formatNumber(teamCount)} equipes ativas. Mova-as para outra frente ou desative-as primeiro.`
  ),
  inactive_front: defineError<{ frontName: string }>(
    422,
    ({ frontName }) =>
      `A frente ${frontName} está desativada. Reative-a ou escolha outra frente para a equipe.`
  ),
}
