import { createPageSchema } from "@matula/domain/api/lists"
import {
  employeeQuerySchema,
  employeeSchema,
} from "@matula/domain/employees/schemas"

import type { ApiServer, ServerContext } from "../context"
import { listEmployees } from "./listEmployees"

export function registerEmployeeRoutes(
  api: ApiServer,
  { db }: ServerContext
): void {
  api.get(
    "/employees",
    {
      schema: {
        querystring: employeeQuerySchema,
        response: { 200: createPageSchema(employeeSchema) },
      },
    },
    ({ scope, query }) => listEmployees(db, scope, query)
  )
}
