import type { ServerMessage } from "@matula/domain/events/schemas"

export type PushMessage =
  | ServerMessage
  | { type: "disconnected" }
  /** The server refused the session token. */
  | { type: "unauthenticated" }

export type PushGateway = {
  register: (deviceId: string) => void
  unregister: () => void
  onMessage: (handler: (message: PushMessage) => void) => void
}
