import { MAX_NAME_LENGTH } from "../limits"
import { toSearchKey } from "../text/search"
import type { RejectedRow } from "./schemas"

export type MissingTeam = { name: string; rowCount: number }

function toUnspacedKey(teamName: string): string {
  return toSearchKey(teamName).replaceAll(" ", "")
}

/**
 * Finds a team ignoring case, accents and spacing. Spacing decides only between
 * teams that differ in nothing else, such as "Turma 1 2" and "Turma 12".
 */
export function createTeamLookup<Team extends { name: string }>(
  teams: Team[]
): (teamName: string) => Team | undefined {
  const teamsByKey = new Map(
    teams.map((team) => [toSearchKey(team.name), team])
  )
  const teamsByUnspacedKey = new Map(
    teams.map((team) => [toUnspacedKey(team.name), team])
  )
  return (teamName) =>
    teamsByKey.get(toSearchKey(teamName)) ??
    teamsByUnspacedKey.get(toUnspacedKey(teamName))
}

/** The unknown teams of `errors` that can be created, each in its first spelling. */
export function listMissingTeams(errors: RejectedRow[]): MissingTeam[] {
  const teamsByKey = new Map<string, MissingTeam>()
  for (const { code, teamName } of errors) {
    if (code === "unknown_team" && teamName.length <= MAX_NAME_LENGTH) {
      const key = toUnspacedKey(teamName)
      const team = teamsByKey.get(key) ?? { name: teamName, rowCount: 0 }
      teamsByKey.set(key, { ...team, rowCount: team.rowCount + 1 })
    }
  }
  return [...teamsByKey.values()]
}
