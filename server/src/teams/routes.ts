import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  newTeamSchema,
  teamBatchResultSchema,
  teamBatchSchema,
  teamQuerySchema,
  teamSchema,
  teamUpdateSchema,
} from "@matula/domain/teams/schemas"

import type { ApiServer, ServerContext } from "../context"
import { createTeam } from "./createTeam"
import { createTeams } from "./createTeams"
import { listTeams } from "./listTeams"
import { updateTeam } from "./updateTeam"

export function registerTeamRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/teams",
    {
      schema: {
        querystring: teamQuerySchema,
        response: { 200: createPageSchema(teamSchema) },
      },
    },
    ({ scope, query }) => listTeams(db, scope, query)
  )

  api.post(
    "/teams",
    {
      config: { permission: "manageCompany" },
      schema: { body: newTeamSchema, response: { 201: teamSchema } },
    },
    async ({ scope, body }, reply) =>
      reply.status(201).send(await createTeam(db, scope, body, clock.now()))
  )

  api.post(
    "/teams/batch",
    {
      config: { permission: "manageCompany" },
      schema: {
        body: teamBatchSchema,
        response: { 200: teamBatchResultSchema },
      },
    },
    ({ scope, body }) => createTeams(db, scope, body, clock.now())
  )

  api.patch(
    "/teams/:id",
    {
      config: { permission: "manageCompany" },
      schema: {
        params: idParamsSchema,
        body: teamUpdateSchema,
        response: { 200: teamSchema },
      },
    },
    ({ scope, params, body }) =>
      updateTeam(db, scope, params.id, body, clock.now())
  )
}
