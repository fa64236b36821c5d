import type { FastifyInstance } from "fastify"

const IDLE_CHECK_INTERVAL_MS = 50
const DRAIN_TIMEOUT_MS = 20_000

/** Stops accepting connections, and waits for the requests in flight. */
export async function closeServer(server: FastifyInstance): Promise<void> {
  const httpServer = server.server
  // Node closes only the keep-alive connections that are idle at the start.
  const idleTimer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS
  )
  const drainTimer = setTimeout(
    () => httpServer.closeAllConnections(),
    DRAIN_TIMEOUT_MS
  )
  await server.close()
  clearInterval(idleTimer)
  clearTimeout(drainTimer)
}
