import {
  dashboardQuerySchema,
  dashboardSchema,
} from "@matula/domain/dashboard/schemas"

import type { ApiServer, ServerContext } from "../context"
import { getDashboard } from "./getDashboard"

export function registerDashboardRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/dashboard",
    {
      schema: {
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    ({ scope, query }) => getDashboard(db, scope, query, clock.now())
  )
}
