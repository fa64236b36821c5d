import { sql } from "kysely"

import type { ApiServer, ServerContext } from "../context"

export function registerHealthRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get("/health", { config: { isPublic: true } }, async () => {
    await sql`SELECT 1`.execute(db)
    return { status: "ok" }
  })
}
