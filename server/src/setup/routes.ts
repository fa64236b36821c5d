import type { ApiServer, ServerContext } from "../context"

export function registerSetupRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
