import type { ApiServer, ServerContext } from "../context"

export function registerSupplierRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
