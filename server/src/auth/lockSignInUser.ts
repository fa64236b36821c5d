import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

const MAX_FAILURES_PER_DAY = 20

/**
 * Returns the id of the user who may sign in with `email`. The row lock
 * serializes that user's attempts, so concurrent requests cannot pass a limit.
 */
export async function lockSignInUser(
  transaction: Database,
  email: string,
  now: Date
): Promise<string> {
  const user = await transaction
    .selectFrom("users")
    .select("id")
    .where("authId", "=", email)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("memberships")
          .innerJoin("companies", "companies.id", "memberships.companyId")
          .whereRef("memberships.userId", "=", "users.id")
          .where("companies.active", "=", true)
      )
    )
    .forNoKeyUpdate()
    .executeTakeFirst()
  if (!user) {
    throw new ApiError("unknown_email", {})
  }

  const failures = await transaction
    .selectFrom("signInFailures")
    .select("id")
    .where("userId", "=", user.id)
    .where("expiresAt", ">", now)
    .execute()
  if (failures.length >= MAX_FAILURES_PER_DAY) {
    throw new ApiError("sign_in_blocked", { failureCount: failures.length })
  }
  return user.id
}
