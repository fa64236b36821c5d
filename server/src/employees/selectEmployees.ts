import type { SessionMembership } from "@matula/domain/auth/schemas"
import type { Employee } from "@matula/domain/employees/schemas"
import type { SelectQueryBuilder } from "kysely"

import { matchTeamsInScope } from "../access/scopeConditions"
import type { Database } from "../database/createDatabase"
import type { Tables } from "../database/tables"

export function selectEmployees(
  db: Database,
  memberships: SessionMembership[]
): SelectQueryBuilder<Tables, "employees" | "teams", Employee> {
  return db
    .selectFrom("employees")
    .innerJoin("teams", (join) =>
      join
        .onRef("teams.companyId", "=", "employees.companyId")
        .onRef("teams.id", "=", "employees.teamId")
    )
    .select([
      "employees.id",
      "employees.companyId",
      "employees.teamId",
      "teams.name as teamName",
      "employees.fullName",
      "employees.registration",
      "employees.active",
    ])
    .where(matchTeamsInScope(memberships))
}
