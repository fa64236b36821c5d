import type { ApiServer, ServerContext } from "../context"

export function registerSettingsRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
