import type { ApiServer, ServerContext } from "../context"

export function registerAuditRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
