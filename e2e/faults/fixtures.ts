import { randomUUID } from "node:crypto"

import { addCalendarDays } from "@matula/domain/time/calendar"
import { getToday } from "@matula/domain/time/localTime"
import { sql } from "kysely"
import { expect, onTestFinished, test } from "vitest"

import {
  insertSampleCompany,
  type SampleCompany,
} from "../../server/src/testing/insertSampleCompany"
import { callApi } from "../support/api"
import { type Backend, startBackend } from "../support/startBackend"
import { startServerProcess } from "../support/startServerProcess"

export const it = test.extend<{ backend: Backend; company: SampleCompany }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Vitest requires the destructuring.
    async ({}, use) => {
      const backend = await startBackend()
      await use(backend)
      await backend.stop()
    },
    { scope: "file" },
  ],
  company: async ({ backend }, use) => {
    await use(await insertSampleCompany(backend.db, new Date()))
  },
})

/** Starts one more process of `backend`, which ends with the test. */
export async function startAdditionalProcess(
  backend: Backend,
  environment?: NodeJS.ProcessEnv
) {
  const server = await startServerProcess({
    DATABASE_URL: backend.databaseUrl,
    SMTP_URL: backend.smtp.url,
    ...environment,
  })
  onTestFinished(async () => {
    await server.stop("SIGKILL")
  })
  return server
}

/** A field order for the whole team of 10, `dayCount` days ahead. */
export function buildTeamSubmission(company: SampleCompany, dayCount = 1) {
  return {
    draftId: randomUUID(),
    teamId: company.team.id,
    type: "field",
    serviceDate: addCalendarDays(getToday(new Date()), dayCount),
    employeeIds: company.employeeIds,
  }
}

export function postOrder(
  server: { origin: string },
  company: SampleCompany,
  submission = buildTeamSubmission(company)
) {
  return callApi(server, company.supervisor, "POST", "/orders", submission)
}

/** Sends a request that waits for `order_people` until `releaseLock`. */
export async function startBlockedRequest<Result>(
  { db }: Backend,
  sendRequest: () => Promise<Result>
) {
  const transaction = await db.startTransaction().execute()
  await sql`LOCK order_people`.execute(transaction)
  const response = sendRequest()

  const blockedSessions = sql`
    SELECT pid FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'`
  await expect
    .poll(async () => (await blockedSessions.execute(db)).rows)
    .toHaveLength(1)

  return {
    response,
    releaseLock: () => transaction.commit().execute(),
    dropConnection: () =>
      sql`SELECT pg_terminate_backend((${blockedSessions}), 5000)`.execute(db),
  }
}
