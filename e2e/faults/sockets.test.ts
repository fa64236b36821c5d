import net from "node:net"
import { text } from "node:stream/consumers"

import { expect } from "vitest"

import { publishOrderEvent } from "../../server/src/events/publish"
import { insertSampleCompany } from "../../server/src/testing/insertSampleCompany"
import {
  openEventSocket,
  subscribeToEvents,
} from "../../server/src/testing/openEventSocket"
import { createOrder } from "../support/api"
import type { Backend } from "../support/startBackend"
import { it } from "./fixtures"

/** Publishes 14 MB of events, which is more than the kernel's socket buffers. */
async function publishLargeEvents({ db }: Backend, orderId: string) {
  await db.transaction().execute(async (transaction) => {
    for (let index = 0; index < 2000; index += 1) {
      await publishOrderEvent(transaction, {
        type: "order.updated",
        orderId,
        actorUserId: String(index).padEnd(7000),
      })
    }
  })
}

/** Events are handled in commit order, so a new one arrives after all others. */
async function waitForPublishedEvents({ db, origin }: Backend) {
  const company = await insertSampleCompany(db, new Date())
  const feed = await subscribeToEvents(company.restaurant, { origin })
  await createOrder({ db }, company)
  await feed.waitForMessage("order.created")
}

it("closes a socket that never authenticates", async ({ backend }) => {
  const feed = await openEventSocket(backend.origin)

  expect(await feed.closeCode).toBe(1008)
})

it.for([
  ["an oversized message", 1009, "x".repeat(5000)],
  ["invalid JSON", 1008, "{"],
  ["an unknown message type", 1008, '{"type":"subscribe"}'],
] as const)(
  "closes a socket that sends %s with code %i",
  async ([, expectedCode, message], { backend, company }) => {
    const { origin } = backend
    const feed = await subscribeToEvents(company.restaurant, { origin })

    feed.socket.send(message)

    expect(await feed.closeCode).toBe(expectedCode)
  }
)

it("closes a socket that stops reading", async ({ backend, company }) => {
  const { origin } = backend
  const order = await createOrder(backend, company)
  const feed = await subscribeToEvents(company.restaurant, { origin })

  feed.socket.pause()
  await publishLargeEvents(backend, order.id)
  await waitForPublishedEvents(backend)

  feed.socket.resume()
  expect(await feed.closeCode).toBe(1006)
})

it("closes a connection that asks another route for an upgrade", async ({
  backend,
}) => {
  const { hostname, port } = new URL(backend.origin)
  const socket = net.connect(Number(port), hostname)

  socket.write(
    `GET /api/orders HTTP/1.1\r\nHost: ${hostname}\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n\r\n`
  )

  // `text` resolves when the server ends the connection.
  expect(await text(socket)).toContain("401 Unauthorized")
})
