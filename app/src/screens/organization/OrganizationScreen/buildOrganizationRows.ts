import type { Front } from "@matula/domain/fronts/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import {
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
} from "@matula/domain/text/search"
import type { Organization } from "services/api/organization"

export type OrganizationRow =
  | { kind: "front" | "newTeam" | "inactiveFront"; key: string; front: Front }
  | { kind: "team"; key: string; team: Team }
  | { kind: "inactiveToggle"; key: string }

function toTeamRow(team: Team): OrganizationRow {
  return { kind: "team", key: team.id, team }
}

/**
 * The active fronts, each followed by its active teams, and the inactive
 * records. A search for a front's name also keeps its teams.
 */
export function buildOrganizationRows(
  { fronts, teams }: Organization,
  searchText: string
): { activeRows: OrganizationRow[]; inactiveRows: OrganizationRow[] } {
  const searchTerms = splitSearchTerms(searchText)
  function matchesSearch(text: string): boolean {
    return matchesSearchTerms(toSearchKey(text), searchTerms)
  }
  const matchingTeams = teams.filter((team) =>
    matchesSearch(`${team.name} ${team.frontName}`)
  )

  const activeRows = fronts
    .filter((front) => front.active)
    .flatMap((front): OrganizationRow[] => {
      const frontTeams = matchingTeams.filter(
        (team) => team.active && team.frontId === front.id
      )
      if (frontTeams.length === 0 && !matchesSearch(front.name)) {
        return []
      }
      return [
        { kind: "front", key: front.id, front },
        ...frontTeams.map(toTeamRow),
        { kind: "newTeam", key: `newTeam-${front.id}`, front },
      ]
    })
  const inactiveRows = [
    ...fronts
      .filter((front) => !front.active && matchesSearch(front.name))
      .map((front): OrganizationRow => ({
        kind: "inactiveFront",
        key: front.id,
        front,
      })),
    ...matchingTeams.filter((team) => !team.active).map(toTeamRow),
  ]
  return { activeRows, inactiveRows }
}
