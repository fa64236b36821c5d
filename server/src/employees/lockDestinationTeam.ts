import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

/**
 * Returns the team that `employees` are put into, and keeps it from being
 * deactivated until `transaction` ends. An inactive team takes no active employee.
 */
export async function lockDestinationTeam(
  transaction: Database,
  { companyId, teamId }: { companyId: string; teamId: string },
  employees: { active: boolean }[]
): Promise<{ name: string }> {
  const team = await transaction
    .selectFrom("teams")
    .select(["name", "active"])
    .where("companyId", "=", companyId)
    .where("id", "=", teamId)
    .forShare()
    .executeTakeFirst()
  if (!team) {
    throw new ApiError("not_found", { resource: "team", id: teamId })
  }
  if (!team.active && employees.some((employee) => employee.active)) {
    throw new ApiError("inactive_team", { teamName: team.name })
  }
  return team
}
