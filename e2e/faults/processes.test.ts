import { toLocalDateTime } from "@matula/domain/time/localTime"
import { sql } from "kysely"
import { expect, onTestFinished, vi } from "vitest"

import { createTemporaryDatabase } from "../../dev/server/databaseAdministration"
import {
  insertSampleCompany,
  type SampleCompany,
} from "../../server/src/testing/insertSampleCompany"
import { subscribeToEvents } from "../../server/src/testing/openEventSocket"
import { createOrder } from "../support/api"
import type { Backend } from "../support/startBackend"
import {
  buildTeamSubmission,
  it,
  postOrder,
  startAdditionalProcess,
  startBlockedRequest,
} from "./fixtures"

async function listStoredOrders({ db }: Backend, companies: SampleCompany[]) {
  const { rows } = await sql`
    SELECT id,
      (SELECT count(*) FROM order_people WHERE order_id = orders.id) AS person_count,
      (SELECT count(*) FROM status_events WHERE order_id = orders.id) AS event_count
    FROM orders WHERE company_id = ANY(${companies.map(({ id }) => id)})
    ORDER BY id
  `.execute(db)
  return rows
}

it("stores each acknowledged order once and whole across SIGKILLs", async ({
  backend,
}) => {
  const companies = await Promise.all(
    Array.from({ length: 8 }, () => insertSampleCompany(backend.db, new Date()))
  )
  let server = await startAdditionalProcess(backend)
  const acknowledgedIds: string[] = []
  let attemptCount = 0

  async function submitWithRetries(company: SampleCompany, dayCount: number) {
    const submission = buildTeamSubmission(company, dayCount)
    const order = await vi.waitFor(
      async () => {
        attemptCount += 1
        return (await postOrder(server, company, submission)).json()
      },
      { timeout: 30_000 }
    )
    return order.id
  }

  await Promise.all(
    companies.map(async (company) => {
      for (let dayCount = 1; dayCount <= 20; dayCount += 1) {
        acknowledgedIds.push(await submitWithRetries(company, dayCount))
        if ([30, 70, 110].includes(acknowledgedIds.length)) {
          await server.stop("SIGKILL")
          server = await startAdditionalProcess(backend)
        }
      }
    })
  )

  expect(attemptCount).toBeGreaterThan(160)
  expect(await listStoredOrders(backend, companies)).toEqual(
    acknowledgedIds.sort().map((id) => ({ id, personCount: 10, eventCount: 1 }))
  )
})

it("finishes a request in flight on SIGTERM", async ({ backend, company }) => {
  const server = await startAdditionalProcess(backend)
  const submit = await startBlockedRequest(backend, () =>
    postOrder(server, company)
  )

  const exitCode = server.stop("SIGTERM")
  await expect.poll(() => server.outputLines.join()).toContain("shutting down")
  await submit.releaseLock()

  expect((await submit.response).status).toBe(201)
  expect(await exitCode).toBe(0)
})

it("exits on SIGTERM although a socket does not answer", async ({
  backend,
  company,
}) => {
  const { origin, stop } = await startAdditionalProcess(backend)
  const feed = await subscribeToEvents(company.restaurant, { origin })
  feed.socket.pause()

  expect(await stop("SIGTERM")).toBe(0)
})

it("starts two processes together on an empty database", async ({
  backend,
}) => {
  const database = await createTemporaryDatabase()
  onTestFinished(database.drop)

  const servers = await Promise.all([
    startAdditionalProcess(backend, { DATABASE_URL: database.url }),
    startAdditionalProcess(backend, { DATABASE_URL: database.url }),
  ])

  for (const { origin } of servers) {
    expect((await fetch(`${origin}/api/health`)).status).toBe(200)
  }
})

it("delivers an order from one process to a socket on another", async ({
  backend,
  company,
}) => {
  const { origin } = await startAdditionalProcess(backend)
  const feed = await subscribeToEvents(company.restaurant, { origin })

  const order = await (await postOrder(backend, company)).json()

  expect(await feed.waitForMessage("order.created")).toMatchObject({
    orderId: order.id,
  })
})

it("sends one reminder from two processes", async ({ backend, company }) => {
  const { date, time } = toLocalDateTime(new Date())
  await createOrder(backend, company, {
    at: new Date(Date.now() - 10 * 60_000),
    serviceDate: date,
    requestedTime: time,
  })
  const listReminders = () =>
    backend.smtp.messages.filter(({ to }) => to === company.restaurant.email)

  const servers = await Promise.all([
    startAdditionalProcess(backend),
    startAdditionalProcess(backend),
  ])
  await expect.poll(listReminders).not.toEqual([])
  await Promise.all(servers.map((server) => server.stop()))

  expect(listReminders()).toHaveLength(1)
})
