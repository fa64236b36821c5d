import type { ApiServer, ServerContext } from "../context"

export function registerMealHistoryRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
