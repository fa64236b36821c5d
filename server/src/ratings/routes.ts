import type { ApiServer, ServerContext } from "../context"

export function registerRatingRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
