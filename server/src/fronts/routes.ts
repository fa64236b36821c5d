import { createPageSchema } from "@matula/domain/api/lists"
import { frontQuerySchema, frontSchema } from "@matula/domain/fronts/schemas"

import type { ApiServer, ServerContext } from "../context"
import { listFronts } from "./listFronts"

export function registerFrontRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/fronts",
    {
      schema: {
        querystring: frontQuerySchema,
        response: { 200: createPageSchema(frontSchema) },
      },
    },
    ({ scope, query }) => listFronts(db, scope, query)
  )
}
