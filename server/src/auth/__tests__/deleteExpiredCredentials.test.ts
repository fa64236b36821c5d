import { expect, it } from "vitest"

import { createTestClient } from "../../testing/createTestClient"
import { createTestCompany } from "../../testing/fixtures"
import { clock, db, mailer } from "../../testing/testServer"
import { deleteExpiredCredentials } from "../deleteExpiredCredentials"

/** Creates a user with one session, one code and one failed attempt. */
async function createCredentials() {
  const { email, userId } = (await createTestCompany()).supervisor
  const client = createTestClient()
  await client.post("/auth/code", { email })
  const wrongCode = mailer.messages[0]?.subject.startsWith("0")
    ? "111111"
    : "000000"
  await client.post("/auth/verify", { email, code: wrongCode })
  return userId
}

it.each([
  ["signInCodes", 9, 1],
  ["signInCodes", 10, 0],
  ["signInFailures", 24 * 60 - 1, 1],
  ["signInFailures", 24 * 60, 0],
  ["sessions", 59 * 24 * 60, 1],
  ["sessions", 61 * 24 * 60, 0],
] as const)(
  "in %s, after %i minutes, keeps %i rows",
  async (table, minuteCount, expectedRowCount) => {
    const userId = await createCredentials()
    clock.advanceMinutes(minuteCount)

    await deleteExpiredCredentials(db, clock.now())

    const rows = await db
      .selectFrom(table)
      .select("userId")
      .where("userId", "=", userId)
      .execute()
    expect(rows).toHaveLength(expectedRowCount)
  }
)
