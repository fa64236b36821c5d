import { createPageSchema } from "@matula/domain/api/lists"
import {
  membershipQuerySchema,
  membershipSchema,
} from "@matula/domain/memberships/schemas"

import type { ApiServer, ServerContext } from "../context"
import { listMemberships } from "./listMemberships"

export function registerMembershipRoutes(
  api: ApiServer,
  { db }: ServerContext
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
}
