import type {
  DashboardFront,
  DashboardTeam,
} from "@matula/domain/dashboard/schemas"

export function listTeamsMissingOrder(front: DashboardFront): DashboardTeam[] {
  return front.teams.filter((team) => team.isMissingOrder)
}
