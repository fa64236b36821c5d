import type { Permission } from "@matula/domain/access/permissions"
import type { FastifyRequest } from "fastify"

import { type AccessScope, listPermittedMemberships } from "../access/scope"
import type { ApiServer, ServerContext } from "../context"
import { ApiError } from "../http/ApiError"
import { authenticateToken } from "./sessions"

declare module "fastify" {
  interface FastifyContextConfig {
    /** The route needs no session. */
    isPublic?: boolean
    /** Refuses a caller without it in any company, before the body is read. */
    permission?: Permission
  }
  interface FastifyRequest {
    scope: AccessScope
  }
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1]
  if (!token) {
    throw new ApiError("unauthenticated", {})
  }
  return token
}

/** Requires a session on every route that is not marked public. */
export function registerAuthentication(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.decorateRequest("scope")
  api.addHook("onRequest", async (request) => {
    const { isPublic, permission } = request.routeOptions.config
    if (isPublic) {
      return
    }
    const token = getBearerToken(request)
    request.scope = await authenticateToken(db, token, clock.now())
    if (permission) {
      listPermittedMemberships(request.scope, permission)
    }
  })
}
