import fastifyWebsocket from "@fastify/websocket"
import { publishedEventSchema } from "@matula/domain/events/schemas"

import type { ApiServer, ServerContext } from "../context"
import { EventHub } from "./EventHub"
import { handleSocket } from "./handleSocket"
import { NotificationListener } from "./NotificationListener"
import { EVENTS_CHANNEL } from "./publish"
import { closeCodes } from "./socketMessages"

/** The `publish_access_change` trigger sends a user id on this channel. */
const ACCESS_CHANNEL = "access_changes"
const MAX_MESSAGE_BYTES = 4096
// A phone without signal never answers a close frame, and would delay shutdown.
const CLOSE_TIMEOUT_MS = 2000

export async function registerEventRoutes(
  api: ApiServer,
  context: ServerContext
): Promise<void> {
  const options = {
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  }
  await api.register(fastifyWebsocket, { options })
  const hub = new EventHub(context, api.log)

  async function handleNotification(
    channel: string,
    payload: string
  ): Promise<void> {
    if (channel === ACCESS_CHANNEL) {
      await hub.reloadAccess(payload)
    } else {
      hub.broadcastEvent(publishedEventSchema.parse(JSON.parse(payload)))
    }
  }

  /** Clients reconnect and refetch, which recovers any missed event. */
  function closeAllSockets(error: unknown): void {
    api.log.error({ err: error }, "Event feed interrupted; closing all sockets")
    for (const socket of api.websocketServer.clients) {
      socket.close(closeCodes.tryAgainLater)
    }
  }

  // Notifications are handled one at a time, in commit order, so that no event
  // overtakes the access change that precedes it.
  let notificationQueue = Promise.resolve()
  const listener = new NotificationListener({
    databaseUrl: context.config.databaseUrl,
    channels: [EVENTS_CHANNEL, ACCESS_CHANNEL],
    onNotification: (channel, payload) => {
      notificationQueue = notificationQueue
        .then(() => handleNotification(channel, payload))
        .catch(closeAllSockets)
    },
    onConnect: () => api.log.info("Event feed connected"),
    onDisconnect: closeAllSockets,
  })
  api.addHook("onReady", () => listener.connect())
  api.addHook("onClose", () => listener.disconnect())

  api.get(
    "/events",
    { websocket: true, config: { isPublic: true } },
    (socket) => {
      if (listener.isListening) {
        handleSocket(socket, hub)
      } else {
        socket.close(closeCodes.tryAgainLater)
      }
    }
  )
}
