import { ApiError } from "../http/ApiError"
import type { Database } from "./createDatabase"

/**
 * Refuses a client-generated `id` that a record already has. The caller holds
 * `lockCompany`, so a retry waits for the outcome of the first attempt.
 */
export async function requireUniqueId(
  transaction: Database,
  tableName: "fronts" | "teams" | "employees" | "suppliers" | "memberships",
  id: string | undefined
): Promise<void> {
  if (id === undefined) {
    return
  }
  const duplicate = await transaction
    .selectFrom(tableName)
    .select("id")
    .where("id", "=", id)
    .executeTakeFirst()
  if (duplicate) {
    throw new ApiError("duplicate_id", duplicate)
  }
}
