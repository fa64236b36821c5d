import { createPageSchema } from "@matula/domain/api/lists"
import { teamQuerySchema, teamSchema } from "@matula/domain/teams/schemas"

import type { ApiServer, ServerContext } from "../context"
import { listTeams } from "./listTeams"

export function registerTeamRoutes(
  api: ApiServer,
  { db }: ServerContext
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
}
