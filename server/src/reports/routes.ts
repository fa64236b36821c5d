import type { ApiServer, ServerContext } from "../context"

export function registerReportRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
