import { createPageSchema } from "@matula/domain/api/lists"
import {
  auditEntrySchema,
  auditQuerySchema,
} from "@matula/domain/audit/schemas"

import type { ApiServer, ServerContext } from "../context"
import { listAuditEntries } from "./listAuditEntries"

export function registerAuditRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/audit-entries",
    {
      config: { permission: "manageCompany" },
      schema: {
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ scope, query }) => listAuditEntries(db, scope, query)
  )
}
