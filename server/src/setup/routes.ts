import { companyQuerySchema } from "@matula/domain/api/parameters"
import { setupSchema } from "@matula/domain/setup/schemas"

import type { ApiServer, ServerContext } from "../context"
import { getSetup } from "./getSetup"

export function registerSetupRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/setup",
    {
      schema: {
        querystring: companyQuerySchema,
        response: { 200: setupSchema },
      },
    },
    ({ scope, query }) => getSetup(db, scope, query.companyId)
  )
}
