import type { ApiServer, ServerContext } from "../context"

export function registerMembershipRoutes(
  _api: ApiServer,
  _context: ServerContext
): void {}
