import {
  codeRequestSchema,
  codeVerificationSchema,
  newSessionSchema,
  sessionSchema,
} from "@matula/domain/auth/schemas"

import type { ApiServer, ServerContext } from "../context"
import { noContentSchema } from "../http/responseSchemas"
import { getBearerToken } from "./registerAuthentication"
import { sendCode } from "./sendCode"
import { revokeSession } from "./sessions"
import { verifyCode } from "./verifyCode"

// The limit is high because a whole crew shares one IP address.
const signInRouteConfig = {
  isPublic: true,
  rateLimit: { max: 120, timeWindow: "1 minute" },
}

export function registerAuthRoutes(
  api: ApiServer,
  context: ServerContext
): void {
  api.post(
    "/auth/code",
    {
      config: signInRouteConfig,
      schema: { body: codeRequestSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await sendCode(context, request.body.email)
      return reply.status(204).send()
    }
  )

  api.post(
    "/auth/verify",
    {
      config: signInRouteConfig,
      schema: {
        body: codeVerificationSchema,
        response: { 200: newSessionSchema },
      },
    },
    (request) => verifyCode(context, request.body)
  )

  api.get(
    "/auth/session",
    { schema: { response: { 200: sessionSchema } } },
    (request) => request.scope
  )

  api.delete(
    "/auth/session",
    { schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(context.db, getBearerToken(request))
      return reply.status(204).send()
    }
  )
}
