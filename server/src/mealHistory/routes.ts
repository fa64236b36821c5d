import { idParamsSchema } from "@matula/domain/api/parameters"
import { periodQuerySchema } from "@matula/domain/api/periodQuerySchema"
import { mealHistorySchema } from "@matula/domain/mealHistory/schemas"

import type { ApiServer, ServerContext } from "../context"
import { getMealHistory } from "./getMealHistory"

export function registerMealHistoryRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/employees/:id/meal-history",
    {
      config: { permission: "readReports" },
      schema: {
        params: idParamsSchema,
        querystring: periodQuerySchema,
        response: { 200: mealHistorySchema },
      },
    },
    ({ scope, params, query }) => getMealHistory(db, scope, params.id, query)
  )
}
