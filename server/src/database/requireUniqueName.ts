import { sql } from "kysely"

import { ApiError } from "../http/ApiError"
import type { Database } from "./createDatabase"

const errorCodes = {
  fronts: "duplicate_front_name",
  teams: "duplicate_team_name",
} as const

/**
 * Refuses a name that another record of the company has, ignoring case and
 * accents. The caller holds `lockCompany`.
 */
export async function requireUniqueName(
  transaction: Database,
  tableName: keyof typeof errorCodes,
  record: { id?: string; companyId: string; name: string }
): Promise<void> {
  const duplicate = await transaction
    .selectFrom(tableName)
    .select(["name", "active"])
    .where("companyId", "=", record.companyId)
    .where("searchKey", "=", sql<string>`to_search_key(${record.name})`)
    .where("id", "is distinct from", record.id ?? null)
    .executeTakeFirst()
  if (duplicate) {
    throw new ApiError(errorCodes[tableName], duplicate)
  }
}
