import type { WebSocket } from "@fastify/websocket"
import {
  type ServerMessage,
  UNAUTHENTICATED_CLOSE_CODE,
} from "@matula/domain/events/schemas"

const MAX_BUFFERED_BYTES = 256 * 1024

export const closeCodes = {
  policyViolation: 1008,
  tryAgainLater: 1013,
  unauthenticated: UNAUTHENTICATED_CLOSE_CODE,
} as const

/** Drops a socket whose client has stopped reading. */
export function sendMessage(socket: WebSocket, message: ServerMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate()
  } else {
    socket.send(JSON.stringify(message))
  }
}
