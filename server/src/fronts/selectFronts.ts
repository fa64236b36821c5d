import type { SessionMembership } from "@matula/domain/auth/schemas"
import type { Front } from "@matula/domain/fronts/schemas"
import type { SelectQueryBuilder } from "kysely"

import { matchFrontsInScope } from "../access/scopeConditions"
import type { Database } from "../database/createDatabase"
import type { Tables } from "../database/tables"

export const FRONT_COLUMNS = [
  "id",
  "companyId",
  "name",
  "kind",
  "active",
] as const

export function selectFronts(
  db: Database,
  memberships: SessionMembership[]
): SelectQueryBuilder<Tables, "fronts", Front> {
  return db
    .selectFrom("fronts")
    .select(FRONT_COLUMNS)
    .where(matchFrontsInScope(memberships))
}
