import { sql } from "kysely"
import * as z from "zod"

import type { ApiServer, ServerContext } from "../context"

export function registerHealthRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/health",
    {
      config: { isPublic: true },
      schema: { response: { 200: z.object({ status: z.string() }) } },
    },
    async () => {
      await sql`SELECT 1`.execute(db)
      return { status: "ok" }
    }
  )
}
