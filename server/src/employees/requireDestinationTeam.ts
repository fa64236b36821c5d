import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

/**
 * Returns the team that `employees` are put into. An inactive team takes no
 * active employee. The caller holds `lockCompany`.
 */
export async function requireDestinationTeam(
  transaction: Database,
  { companyId, teamId }: { companyId: string; teamId: string },
  employees: { active: boolean }[]
): Promise<{ name: string }> {
  const team = await transaction
    .selectFrom("teams")
    .select(["name", "active"])
    .where("companyId", "=", companyId)
    .where("id", "=", teamId)
    .executeTakeFirst()
  if (!team) {
    throw new ApiError("not_found", { resource: "team", id: teamId })
  }
  if (!team.active && employees.some((employee) => employee.active)) {
    throw new ApiError("inactive_team", { teamName: team.name })
  }
  return team
}
