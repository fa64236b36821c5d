import type { ApiServer, ServerContext } from "../context"

export function registerDashboardRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
