import { millisecondsInMinute } from "date-fns/constants"
import Fastify, {
  type FastifyInstance,
  type FastifyRequest,
  LogController,
} from "fastify"

import type { Config } from "../config"
import { ApiError } from "./ApiError"
import { handleError } from "./handleError"
import { parseQueryString } from "./parseQueryString"
import { serializeError } from "./serializeError"

// Time to receive a request; a photo uploads slowly on a weak signal.
const REQUEST_TIMEOUT_MS = 5 * millisecondsInMinute
const UPGRADE_TIMEOUT_MS = 2000

/** The route pattern, because a URL has search text or a photo's signature. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return {
    method: request.method,
    route: request.routeOptions.url,
    clientAddress: request.ip,
  }
}

/** A Fastify instance with logging and error responses, and without routes. */
export function createHttpServer(config: Config): FastifyInstance {
  const server = Fastify({
    logger: {
      level: config.logLevel,
      serializers: { err: serializeError, req: serializeRequest },
    },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: handleError,
    routerOptions: { querystringParser: parseQueryString },
    trustProxy: config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // During shutdown, a request on a connection that is still open is served.
    return503OnClosing: false,
  })

  // Many clients declare a JSON body on every request, and a DELETE has none.
  server.addHttpMethod("DELETE", { hasBody: false, overrideExisting: true })

  // No HTTP timeout covers a connection after an upgrade request, so one that a
  // route answers normally would stay open. A WebSocket clears this timeout.
  server.server.on("upgrade", ({ socket }) => {
    socket.setTimeout(UPGRADE_TIMEOUT_MS, () => socket.destroy())
  })
  server.setErrorHandler(handleError)
  server.setNotFoundHandler(() => {
    throw new ApiError("not_found", { resource: "route" })
  })
  server.addHook("onResponse", async (request, reply) => {
    request.log.info({
      ...serializeRequest(request),
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    })
  })
  return server
}
