import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  membershipQuerySchema,
  membershipSchema,
  membershipUpdateSchema,
  newMembershipSchema,
} from "@matula/domain/memberships/schemas"

import type { ApiServer, ServerContext } from "../context"
import { noContentSchema } from "../http/responseSchemas"
import { composeInvitation } from "./composeInvitation"
import { createMembership } from "./createMembership"
import { listMemberships } from "./listMemberships"
import { removeMembership } from "./removeMembership"
import { updateMembership } from "./updateMembership"

export function registerMembershipRoutes(
  api: ApiServer,
  { config, db, mailer, clock }: ServerContext
): void {
  api.get(
    "/memberships",
    {
      schema: {
        querystring: membershipQuerySchema,
        response: { 200: createPageSchema(membershipSchema) },
      },
    },
    ({ scope, query }) => listMemberships(db, scope, query)
  )

  api.post(
    "/memberships",
    {
      config: { permission: "manageCompany" },
      schema: {
        body: newMembershipSchema,
        response: { 201: membershipSchema },
      },
    },
    async ({ scope, body, log }, reply) => {
      const membership = await createMembership(db, scope, body, clock.now())
      // Not awaited: a slow or failing SMTP server must not affect the grant.
      mailer
        .sendMail(composeInvitation(scope, membership, config.publicUrl))
        .catch((err: unknown) =>
          log.error({ err, membershipId: membership.id }, "Invitation not sent")
        )
      return reply.status(201).send(membership)
    }
  )

  api.patch(
    "/memberships/:id",
    {
      config: { permission: "manageCompany" },
      schema: {
        params: idParamsSchema,
        body: membershipUpdateSchema,
        response: { 200: membershipSchema },
      },
    },
    ({ scope, params, body }) =>
      updateMembership(db, scope, params.id, body, clock.now())
  )

  api.delete(
    "/memberships/:id",
    {
      config: { permission: "manageCompany" },
      schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ scope, params }, reply) => {
      await removeMembership(db, scope, params.id, clock.now())
      return reply.status(204).send()
    }
  )
}
