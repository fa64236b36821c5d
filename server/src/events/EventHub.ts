import type { WebSocket } from "@fastify/websocket"
import { canReadOrder } from "@matula/domain/access/scope"
import type { PublishedEvent } from "@matula/domain/events/schemas"
import type { FastifyBaseLogger } from "fastify"

import type { AccessScope } from "../access/scope"
import { authenticateToken } from "../auth/sessions"
import type { ServerContext } from "../context"
import { ApiError } from "../http/ApiError"
import { closeCodes, sendMessage } from "./socketMessages"

type Credentials = { token: string; includeCompanyEvents?: boolean }
type Subscription = Credentials & { scope: AccessScope }

function canReceiveEvent(
  { scope, includeCompanyEvents = false }: Subscription,
  event: PublishedEvent
): boolean {
  return scope.memberships.some((membership) =>
    event.type === "company.updated"
      ? includeCompanyEvents && membership.companyId === event.companyId
      : canReadOrder(membership, event)
  )
}

/** This process's authenticated sockets, and which events each may receive. */
export class EventHub {
  private readonly subscriptions = new Map<WebSocket, Subscription>()
  private accessChangeCount = 0

  constructor(
    private readonly context: ServerContext,
    private readonly log: FastifyBaseLogger
  ) {}

  async subscribe(socket: WebSocket, credentials: Credentials): Promise<void> {
    const initialChangeCount = this.accessChangeCount
    const scope = await this.authenticateOrClose(socket, credentials.token)
    if (!scope || socket.readyState !== socket.OPEN) {
      return
    }
    // An access change during the query may have made `scope` stale.
    if (this.accessChangeCount !== initialChangeCount) {
      return this.subscribe(socket, credentials)
    }
    this.subscriptions.set(socket, { ...credentials, scope })
    socket.once("close", () => this.subscriptions.delete(socket))
    sendMessage(socket, { type: "authenticated" })
  }

  broadcastEvent(event: PublishedEvent): void {
    for (const [socket, subscription] of this.subscriptions) {
      if (canReceiveEvent(subscription, event)) {
        sendMessage(socket, event)
      }
    }
  }

  async reloadAccess(userId: string): Promise<void> {
    this.accessChangeCount += 1
    const userSubscriptions = [...this.subscriptions].filter(
      ([, subscription]) => subscription.scope.user.id === userId
    )
    for (const [socket, subscription] of userSubscriptions) {
      const scope = await this.authenticateOrClose(socket, subscription.token)
      if (!scope) {
        continue
      }
      subscription.scope = scope
      if (subscription.includeCompanyEvents) {
        sendMessage(socket, { type: "access.updated" })
      }
    }
  }

  private async authenticateOrClose(
    socket: WebSocket,
    token: string
  ): Promise<AccessScope | null> {
    const { db, clock } = this.context
    try {
      return await authenticateToken(db, token, clock.now())
    } catch (error) {
      if (error instanceof ApiError) {
        socket.close(closeCodes.unauthenticated)
      } else {
        this.log.error({ err: error }, "Socket authentication query failed")
        socket.close(closeCodes.tryAgainLater)
      }
      return null
    }
  }
}
