import type { ApiServer, ServerContext } from "../context"

export function registerPackingListRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
