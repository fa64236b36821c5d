import type { CodeVerification, NewSession } from "@matula/domain/auth/schemas"
import { addHours } from "date-fns/addHours"

import type { ServerContext } from "../context"
import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"
import { hashCode } from "./hashing"
import { lockSignInUser } from "./lockSignInUser"
import { authenticateToken, createSession } from "./sessions"

const MAX_FAILURES_PER_CODE = 5
const FAILURE_WINDOW_HOURS = 24

async function recordFailure(
  transaction: Database,
  userId: string,
  validCodes: { id: string; failureCount: number }[],
  now: Date
): Promise<void> {
  const isLimitReached = validCodes.some(
    (validCode) => validCode.failureCount + 1 >= MAX_FAILURES_PER_CODE
  )
  await transaction
    .updateTable("signInCodes")
    .set((eb) => ({
      failureCount: eb("failureCount", "+", 1),
      isInvalidated: isLimitReached,
    }))
    .where(
      "id",
      "in",
      validCodes.map((validCode) => validCode.id)
    )
    .execute()
  await transaction
    .insertInto("signInFailures")
    .values({ userId, expiresAt: addHours(now, FAILURE_WINDOW_HOURS) })
    .execute()
}

export async function verifyCode(
  { db, config, clock }: ServerContext,
  { email, code }: CodeVerification
): Promise<NewSession> {
  const now = clock.now()

  // A wrong code returns null instead of throwing, so its failure is committed.
  const token = await db.transaction().execute(async (transaction) => {
    const userId = await lockSignInUser(transaction, email, now)
    const validCodes = await transaction
      .selectFrom("signInCodes")
      .select(["id", "codeHash", "failureCount"])
      .where("userId", "=", userId)
      .where("expiresAt", ">", now)
      .where("isInvalidated", "=", false)
      .execute()
    if (validCodes.length === 0) {
      return null
    }

    const codeHash = hashCode(config.secretKey, userId, code)
    if (!validCodes.some((validCode) => validCode.codeHash === codeHash)) {
      await recordFailure(transaction, userId, validCodes, now)
      return null
    }

    await transaction
      .deleteFrom("signInCodes")
      .where("userId", "=", userId)
      .execute()
    return createSession(transaction, userId, now)
  })

  if (token === null) {
    throw new ApiError("invalid_code", {})
  }
  return { token, ...(await authenticateToken(db, token, now)) }
}
