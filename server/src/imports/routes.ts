import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  importJobQuerySchema,
  importJobSchema,
  importJobSummarySchema,
  importRequestSchema,
  importResultSchema,
} from "@matula/domain/imports/schemas"
import { MAX_IMPORT_BYTES } from "@matula/domain/limits"

import type { ApiServer, ServerContext } from "../context"
import { getImportJob } from "./getImportJob"
import { importEmployees } from "./importEmployees"
import { listImportJobs } from "./listImportJobs"
import { previewImport } from "./previewImport"

export function registerImportRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.post(
    "/employees/import",
    {
      config: { permission: "manageCompany" },
      bodyLimit: MAX_IMPORT_BYTES,
      schema: {
        body: importRequestSchema,
        response: { 200: importResultSchema },
      },
    },
    ({ scope, body }) =>
      body.dryRun
        ? previewImport(db, scope, body)
        : importEmployees(db, scope, body, clock)
  )

  api.get(
    "/import-jobs",
    {
      schema: {
        querystring: importJobQuerySchema,
        response: { 200: createPageSchema(importJobSummarySchema) },
      },
    },
    ({ scope, query }) => listImportJobs(db, scope, query)
  )

  api.get(
    "/import-jobs/:id",
    { schema: { params: idParamsSchema, response: { 200: importJobSchema } } },
    ({ scope, params }) => getImportJob(db, scope, params.id)
  )
}
