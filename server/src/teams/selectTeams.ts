import type { SessionMembership } from "@matula/domain/auth/schemas"
import type { Team } from "@matula/domain/teams/schemas"
import { type SelectQueryBuilder, sql } from "kysely"

import { matchTeamsInScope } from "../access/scopeConditions"
import type { Database } from "../database/createDatabase"
import type { Tables } from "../database/tables"

/** The teams in the scope of `memberships`. */
export function selectTeams(
  db: Database,
  memberships: SessionMembership[]
): SelectQueryBuilder<Tables, "teams" | "fronts", Team> {
  return db
    .selectFrom("teams")
    .innerJoin("fronts", "fronts.id", "teams.frontId")
    .select(({ selectFrom }) => [
      "teams.id",
      "teams.companyId",
      "teams.frontId",
      "fronts.name as frontName",
      "teams.name",
      "teams.supervisorUserId",
      selectFrom("memberships")
        .select("memberships.name")
        .whereRef("memberships.companyId", "=", "teams.companyId")
        .whereRef("memberships.userId", "=", "teams.supervisorUserId")
        .as("supervisorName"),
      "teams.active",
      sql<number>`(SELECT count(*) FROM employees WHERE team_id = teams.id AND active)`.as(
        "activeEmployeeCount"
      ),
    ])
    .where(matchTeamsInScope(memberships))
}
