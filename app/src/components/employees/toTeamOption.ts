import type { Team } from "@matula/domain/teams/schemas"
import type { Option } from "components/sheets/OptionListSheet"

export function toTeamOption(team: Team): Option<string> {
  return { value: team.id, label: team.name, description: team.frontName }
}
