import { createPageSchema } from "@matula/domain/api/lists"
import {
  employeeCostQuerySchema,
  employeeCostSchema,
  exportQuerySchema,
  reportQuerySchema,
  reportSchema,
  supplierStatementSchema,
} from "@matula/domain/reports/schemas"

import type { ApiServer, ServerContext } from "../context"
import { fileSchema } from "../http/responseSchemas"
import { sendAttachment } from "../http/sendAttachment"
import { PDF_CONTENT_TYPE } from "../pdf/renderPdf"
import { exportReport } from "./exports/exportReport"
import { CSV_CONTENT_TYPE } from "./exports/streamCsv"
import { getReport } from "./getReport"
import { getSupplierStatement } from "./getSupplierStatement"
import { listEmployeeCosts } from "./listEmployeeCosts"

export function registerReportRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/reports",
    {
      config: { permission: "readReports" },
      schema: {
        querystring: reportQuerySchema,
        response: { 200: reportSchema },
      },
    },
    ({ scope, query }) => getReport(db, scope, query)
  )

  api.get(
    "/reports/employees",
    {
      config: { permission: "readReports" },
      schema: {
        querystring: employeeCostQuerySchema,
        response: { 200: createPageSchema(employeeCostSchema) },
      },
    },
    ({ scope, query }) => listEmployeeCosts(db, scope, query)
  )

  api.get(
    "/reports/export",
    {
      config: { permission: "readReports" },
      schema: {
        querystring: exportQuerySchema,
        produces: [CSV_CONTENT_TYPE, PDF_CONTENT_TYPE],
        response: { 200: fileSchema },
      },
    },
    async ({ scope, query }, reply) =>
      sendAttachment(reply, await exportReport(db, scope, query, clock.now()))
  )

  api.get(
    "/supplier-statements",
    {
      schema: {
        querystring: reportQuerySchema,
        response: { 200: supplierStatementSchema },
      },
    },
    ({ scope, query }) => getSupplierStatement(db, scope, query)
  )
}
