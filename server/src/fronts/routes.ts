import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  frontQuerySchema,
  frontSchema,
  frontUpdateSchema,
  newFrontSchema,
} from "@matula/domain/fronts/schemas"

import type { ApiServer, ServerContext } from "../context"
import { createFront } from "./createFront"
import { listFronts } from "./listFronts"
import { updateFront } from "./updateFront"

export function registerFrontRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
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

  api.post(
    "/fronts",
    {
      config: { permission: "manageCompany" },
      schema: { body: newFrontSchema, response: { 201: frontSchema } },
    },
    async ({ scope, body }, reply) =>
      reply.status(201).send(await createFront(db, scope, body, clock.now()))
  )

  api.patch(
    "/fronts/:id",
    {
      config: { permission: "manageCompany" },
      schema: {
        params: idParamsSchema,
        body: frontUpdateSchema,
        response: { 200: frontSchema },
      },
    },
    ({ scope, params, body }) =>
      updateFront(db, scope, params.id, body, clock.now())
  )
}
