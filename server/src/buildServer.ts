import fastifyCompress from "@fastify/compress"
import fastifyRateLimit from "@fastify/rate-limit"
import type { FastifyInstance } from "fastify"

import { registerAuditRoutes } from "./audit/routes"
import { registerAuthentication } from "./auth/registerAuthentication"
import { registerAuthRoutes } from "./auth/routes"
import type { ApiServer, ServerContext } from "./context"
import { registerDashboardRoutes } from "./dashboard/routes"
import { registerEmployeeRoutes } from "./employees/routes"
import { registerEventRoutes } from "./events/routes"
import { registerFrontRoutes } from "./fronts/routes"
import { registerHealthRoutes } from "./health/routes"
import { ApiError } from "./http/ApiError"
import { createHttpServer } from "./http/createHttpServer"
import { registerOpenApi } from "./http/registerOpenApi"
import { registerSecurityHeaders } from "./http/registerSecurityHeaders"
import { registerValidation } from "./http/registerValidation"
import { registerImportRoutes } from "./imports/routes"
import { registerMealHistoryRoutes } from "./mealHistory/routes"
import { registerMediaRoutes } from "./media/routes"
import { registerMembershipRoutes } from "./memberships/routes"
import { registerOrderRoutes } from "./orders/routes"
import { registerPackingListRoutes } from "./packingLists/routes"
import { registerRatingRoutes } from "./ratings/routes"
import { registerReportRoutes } from "./reports/routes"
import { registerRosterRoutes } from "./rosters/routes"
import { registerSettingsRoutes } from "./settings/routes"
import { registerSetupRoutes } from "./setup/routes"
import { registerSupplierRoutes } from "./suppliers/routes"
import { registerTeamRoutes } from "./teams/routes"

async function registerApi(
  api: ApiServer,
  context: ServerContext
): Promise<void> {
  // Responses hold personal data, so no HTTP cache keeps them after sign-out.
  api.addHook("onRequest", async (_request, reply) => {
    reply.header("cache-control", "no-store")
  })
  await api.register(fastifyCompress, { globalDecompression: false })
  registerAuthentication(api, context)
  registerValidation(api)
  await registerOpenApi(api)
  await api.register(fastifyRateLimit, {
    global: false,
    errorResponseBuilder: () => new ApiError("rate_limited", {}),
  })

  registerHealthRoutes(api, context)
  registerAuthRoutes(api, context)
  registerRosterRoutes(api, context)
  registerOrderRoutes(api, context)
  registerFrontRoutes(api, context)
  registerTeamRoutes(api, context)
  registerEmployeeRoutes(api, context)
  registerImportRoutes(api, context)
  registerSupplierRoutes(api, context)
  registerMembershipRoutes(api, context)
  registerSettingsRoutes(api, context)
  registerSetupRoutes(api, context)
  registerAuditRoutes(api, context)
  registerPackingListRoutes(api, context)
  registerMealHistoryRoutes(api, context)
  registerRatingRoutes(api, context)
  registerDashboardRoutes(api, context)
  registerReportRoutes(api, context)
  await registerMediaRoutes(api, context)
  await registerEventRoutes(api, context)
}

export async function buildServer(
  context: ServerContext
): Promise<FastifyInstance> {
  const server = createHttpServer(context.config)
  await registerSecurityHeaders(server)
  await server.register((api) => registerApi(api.withTypeProvider(), context), {
    prefix: "/api",
  })
  return server
}
