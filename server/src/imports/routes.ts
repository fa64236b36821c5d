import type { ApiServer, ServerContext } from "../context"

export function registerImportRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
