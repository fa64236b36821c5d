import { EventFeed } from "./EventFeed"
import type { PushGateway, PushMessage } from "./PushGateway"

export function createEventFeedGateway(
  apiUrl: string,
  getToken: () => string | null
): PushGateway {
  const url = `${apiUrl.replace(/^http/, "ws")}/events`
  const handlers: ((message: PushMessage) => void)[] = []
  let feed: EventFeed | undefined

  return {
    register(deviceId) {
      const token = getToken()
      if (!token) {
        throw new Error(
          `Cannot register deviceId ${deviceId} without a session token`
        )
      }
      feed?.disconnect()
      feed = new EventFeed(url, { token, deviceId }, (message) =>
        handlers.forEach((handler) => handler(message))
      )
      feed.connect()
    },
    unregister() {
      feed?.disconnect()
    },
    onMessage(handler) {
      handlers.push(handler)
    },
  }
}
