import type { Membership } from "@matula/domain/memberships/schemas"

import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

/** Call it under `lockCompany`, or two administrators could both leave. */
export async function requireOtherAdministrator(
  transaction: Database,
  { id: membershipId, companyId }: Membership
): Promise<void> {
  await transaction
    .selectFrom("memberships")
    .select("id")
    .where("companyId", "=", companyId)
    .where("role", "=", "admin")
    .where("id", "<>", membershipId)
    .executeTakeFirstOrThrow(
      () => new ApiError("last_administrator", { membershipId })
    )
}
