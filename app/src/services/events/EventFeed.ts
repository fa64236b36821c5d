import {
  type ClientMessage,
  serverMessageSchema,
  UNAUTHENTICATED_CLOSE_CODE,
} from "@matula/domain/events/schemas"

import type { PushMessage } from "./PushGateway"

const PING_INTERVAL_MS = 25_000
const RESPONSE_TIMEOUT_MS = 10_000
const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 30_000

/** The WebSocket transport: authentication, heartbeat and reconnection. */
export class EventFeed {
  private socket: WebSocket | null = null
  /** The next ping, the wait for a response, or the next reconnection. */
  private timer?: ReturnType<typeof setTimeout>
  private failureCount = 0

  constructor(
    private readonly url: string,
    private readonly credentials: { token: string; deviceId: string },
    private readonly onMessage: (message: PushMessage) => void
  ) {}

  connect(): void {
    const socket = new WebSocket(this.url)
    this.socket = socket
    socket.onopen = () =>
      this.sendMessage({
        type: "authenticate",
        ...this.credentials,
        includeCompanyEvents: true,
      })
    socket.onmessage = (event) => this.handleMessage(String(event.data))
    socket.onclose = (event) => this.handleClose(event.code)
    this.awaitResponse()
  }

  disconnect(): void {
    clearTimeout(this.timer)
    if (this.socket) {
      this.socket.onopen = null
      this.socket.onmessage = null
      this.socket.onclose = null
      this.socket.close()
      this.socket = null
    }
  }

  private sendMessage(message: ClientMessage): void {
    this.socket?.send(JSON.stringify(message))
    this.awaitResponse()
  }

  /** A dead socket never emits `close`, so silence counts as one. */
  private awaitResponse(): void {
    this.setTimer(() => this.reconnect(), RESPONSE_TIMEOUT_MS)
  }

  private handleMessage(json: string): void {
    // A newer server may send message types that this version does not know.
    const { data: message } = serverMessageSchema.safeParse(JSON.parse(json))
    if (!message) {
      return
    }
    if (message.type === "authenticated" || message.type === "pong") {
      this.failureCount = 0
      this.setTimer(() => this.sendMessage({ type: "ping" }), PING_INTERVAL_MS)
    }
    this.onMessage(message)
  }

  private handleClose(code: number): void {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      this.disconnect()
      this.onMessage({ type: "unauthenticated" })
    } else {
      this.reconnect()
    }
  }

  private reconnect(): void {
    this.disconnect()
    const backoffMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS
    )
    const jitterFactor = 0.5 + Math.random() / 2
    this.failureCount += 1
    this.setTimer(() => this.connect(), backoffMs * jitterFactor)
    this.onMessage({ type: "disconnected" })
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer)
    this.timer = setTimeout(callback, delayMs)
  }
}
