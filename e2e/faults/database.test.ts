import { expect, onTestFinished, vi } from "vitest"

import { executeStatement } from "../../dev/server/databaseAdministration"
import {
  openEventSocket,
  subscribeToEvents,
} from "../../server/src/testing/openEventSocket"
import { callApi, requestCode } from "../support/api"
import type { Backend } from "../support/startBackend"
import { it, postOrder, startBlockedRequest } from "./fixtures"

const TRY_AGAIN_LATER = 1013

/**
 * Drops and refuses the connections of this file's temporary database. Returns
 * a function that ends the outage and waits for the server to notice.
 */
async function startOutage({ databaseName, outputLines }: Backend) {
  const firstLineIndex = outputLines.length

  async function waitForLog(message: string) {
    await vi.waitUntil(
      () => outputLines.slice(firstLineIndex).join().includes(message),
      { timeout: 15_000 }
    )
  }
  async function endOutage() {
    await executeStatement(
      `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`
    )
    await waitForLog("Event feed connected")
  }

  onTestFinished(endOutage)
  await executeStatement(
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`
  )
  await executeStatement(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1",
    [databaseName]
  )
  await waitForLog("Event feed interrupted")
  return endOutage
}

it("returns 503 while PostgreSQL is unavailable", async ({
  backend,
  company,
}) => {
  await startOutage(backend)

  const responses = await Promise.all([
    fetch(`${backend.origin}/api/health`),
    requestCode(backend, company.supervisor.email),
    postOrder(backend, company),
  ])

  expect(responses.map(({ status }) => status)).toEqual([503, 503, 503])
})

it("returns 503 to a request whose connection is dropped", async ({
  backend,
  company,
}) => {
  const submit = await startBlockedRequest(backend, () =>
    postOrder(backend, company)
  )

  await submit.dropConnection()
  await submit.releaseLock()

  expect(await (await submit.response).json()).toMatchObject({
    code: "database_unavailable",
    message: "O serviço está indisponível no momento. Tente novamente.",
  })
})

it("aborts a CSV download instead of ending it early", async ({
  backend,
  company,
}) => {
  const path =
    "/reports/export?format=csv&groupBy=employee&startDate=2027-01-01&endDate=2027-01-31"
  const download = await startBlockedRequest(backend, () =>
    callApi(backend, company.admin, "GET", path)
  )

  await download.dropConnection()
  await download.releaseLock()

  const response = await download.response
  await expect(response.text()).rejects.toThrow("terminated")
})

it("closes the open sockets", async ({ backend, company }) => {
  const { origin } = backend
  const feed = await subscribeToEvents(company.restaurant, { origin })

  await startOutage(backend)

  expect(await feed.closeCode).toBe(TRY_AGAIN_LATER)
})

it("closes a socket that opens during the outage", async ({ backend }) => {
  await startOutage(backend)

  const feed = await openEventSocket(backend.origin)

  expect(await feed.closeCode).toBe(TRY_AGAIN_LATER)
})

it("accepts and delivers orders after the outage", async ({
  backend,
  company,
}) => {
  const endOutage = await startOutage(backend)
  await endOutage()
  const { origin } = backend
  const feed = await subscribeToEvents(company.restaurant, { origin })

  const response = await postOrder(backend, company)

  expect(response.status).toBe(201)
  expect(await feed.waitForMessage("order.created")).toMatchObject({
    companyId: company.id,
  })
})
