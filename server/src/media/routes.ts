import type { ApiServer, ServerContext } from "../context"

export async function registerMediaRoutes(
  _api: ApiServer,
  _context: ServerContext
): Promise<void> {}
