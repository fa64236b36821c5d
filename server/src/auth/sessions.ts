import { randomBytes } from "node:crypto"

import { addDays } from "date-fns/addDays"
import { differenceInHours } from "date-fns/differenceInHours"
import { sql } from "kysely"
import { jsonArrayFrom } from "kysely/helpers/postgres"

import type { AccessScope } from "../access/scope"
import type { Database } from "../database/createDatabase"
import { prepareQuery } from "../database/preparedQueries"
import { ApiError } from "../http/ApiError"
import { hashToken } from "./hashing"

const TOKEN_BYTES = 32
const SESSION_IDLE_DAYS = 60

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(
  db: Database,
  userId: string,
  now: Date
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url")
  await db
    .insertInto("sessions")
    .values({
      tokenHash: hashToken(token),
      userId,
      expiresAt: addDays(now, SESSION_IDLE_DAYS),
    })
    .execute()
  return token
}

const queryUnexpiredSession = prepareQuery((db) =>
  db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["users.id", "users.email", "users.name", "sessions.expiresAt"])
    .select(({ selectFrom }) =>
      jsonArrayFrom(
        selectFrom("memberships")
          .innerJoin("companies", "companies.id", "memberships.companyId")
          .select([
            "memberships.companyId",
            "companies.name as companyName",
            "memberships.name",
            "memberships.role",
            "memberships.frontIds",
            "memberships.supplierId",
          ])
          .whereRef("memberships.userId", "=", "users.id")
          .where("companies.active", "is", true)
          .orderBy(sql`to_sort_key(companies.name)`)
      ).as("memberships")
    )
    .where("sessions.tokenHash", "=", sql<string>`$1`)
    .where("sessions.expiresAt", ">", sql<Date>`$2`)
)

/** Loads the token's user and memberships, and extends the session. */
export async function authenticateToken(
  db: Database,
  token: string,
  now: Date
): Promise<AccessScope> {
  const tokenHash = hashToken(token)
  const [session] = await queryUnexpiredSession(db, [tokenHash, now])
  if (!session) {
    throw new ApiError("unauthenticated", {})
  }

  const { expiresAt, memberships, ...user } = session
  const extendedExpiry = addDays(now, SESSION_IDLE_DAYS)
  // At most one write an hour, so that most requests only read.
  if (differenceInHours(extendedExpiry, expiresAt) >= 1) {
    await db
      .updateTable("sessions")
      .set({ expiresAt: extendedExpiry })
      .where("tokenHash", "=", tokenHash)
      .execute()
  }
  return { user, memberships }
}

export async function revokeSession(
  db: Database,
  token: string
): Promise<void> {
  await db
    .deleteFrom("sessions")
    .where("tokenHash", "=", hashToken(token))
    .execute()
}
