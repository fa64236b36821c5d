import type { ClientMessage } from "@matula/domain/events/schemas"

/** A socket whose server side the test scripts. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = []

  onopen?: () => void
  onmessage?: (event: { data: string }) => void
  onclose?: (event: { code: number }) => void
  sentMessages: ClientMessage[] = []
  isClosed = false

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this)
  }

  static installGlobal() {
    FakeWebSocket.instances = []
    Object.assign(globalThis, { WebSocket: FakeWebSocket })
  }

  static getLatest() {
    const socket = FakeWebSocket.instances.at(-1)
    if (!socket) {
      throw new Error("No WebSocket was created")
    }
    return socket
  }

  send(json: string) {
    this.sentMessages.push(JSON.parse(json))
  }

  close() {
    this.isClosed = true
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) })
  }

  acceptConnection() {
    this.onopen?.()
    this.emitMessage({ type: "authenticated" })
  }
}
