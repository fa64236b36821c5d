import { once } from "node:events"

import type { ServerMessage } from "@matula/domain/events/schemas"
import { onTestFinished, vi } from "vitest"
import { WebSocket } from "ws"

import { server } from "./testServer"

/** Opens the event feed and records every message that the server sends. */
export async function openEventSocket(origin = server.listeningOrigin) {
  const socket = new WebSocket(`${origin}/api/events`)
  const messages: ServerMessage[] = []
  socket.on("message", (data: Buffer) =>
    messages.push(JSON.parse(data.toString()))
  )
  const closeCode = new Promise<number>((resolve) =>
    socket.on("close", resolve)
  )
  onTestFinished(() => socket.terminate())
  await once(socket, "open")

  function waitForMessage(type: ServerMessage["type"]) {
    return vi.waitUntil(
      () => messages.find((message) => message.type === type),
      {
        timeout: 15_000,
        interval: 10,
      }
    )
  }
  return { socket, messages, closeCode, waitForMessage }
}

export async function subscribeToEvents(
  { token }: { token: string },
  {
    origin,
    ...options
  }: { origin?: string; includeCompanyEvents?: boolean } = {}
) {
  const feed = await openEventSocket(origin)
  feed.socket.send(
    JSON.stringify({
      type: "authenticate",
      token,
      deviceId: "test",
      ...options,
    })
  )
  await feed.waitForMessage("authenticated")
  return feed
}
