import type { WebSocket } from "@fastify/websocket"
import {
  type ClientMessage,
  clientMessageSchema,
} from "@matula/domain/events/schemas"

import type { EventHub } from "./EventHub"
import { closeCodes, sendMessage } from "./socketMessages"

const AUTHENTICATION_TIMEOUT_MS = 5000
// Clients ping every 25 s; a browser slows a hidden tab's timers to one a minute.
const IDLE_TIMEOUT_MS = 150_000

function parseMessage(data: Buffer): ClientMessage | null {
  try {
    return clientMessageSchema.parse(JSON.parse(data.toString()))
  } catch {
    return null
  }
}

/** The protocol of one socket: one `authenticate` message, then pings. */
export function handleSocket(socket: WebSocket, hub: EventHub): void {
  let hasCredentials = false
  const authenticationTimer = setTimeout(
    () => socket.close(closeCodes.policyViolation),
    AUTHENTICATION_TIMEOUT_MS
  )
  const idleTimer = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS)

  socket.on("message", async (data: Buffer) => {
    const message = parseMessage(data)
    if (message?.type === "authenticate" && !hasCredentials) {
      hasCredentials = true
      clearTimeout(authenticationTimer)
      await hub.subscribe(socket, message)
    } else if (message?.type === "ping" && hasCredentials) {
      idleTimer.refresh()
      sendMessage(socket, { type: "pong" })
    } else {
      socket.close(closeCodes.policyViolation)
    }
  })
  socket.on("close", () => {
    clearTimeout(authenticationTimer)
    clearTimeout(idleTimer)
  })
}
