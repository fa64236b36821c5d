import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  employeeMoveSchema,
  employeePageSchema,
  employeeQuerySchema,
  employeeSchema,
  employeeUpdateSchema,
  moveResultSchema,
  newEmployeeSchema,
} from "@matula/domain/employees/schemas"

import type { ApiServer, ServerContext } from "../context"
import { createEmployee } from "./createEmployee"
import { getEmployee } from "./getEmployee"
import { listEmployees } from "./listEmployees"
import { moveEmployees } from "./moveEmployees"
import { updateEmployee } from "./updateEmployee"

export function registerEmployeeRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/employees",
    {
      schema: {
        querystring: employeeQuerySchema,
        response: { 200: employeePageSchema },
      },
    },
    ({ scope, query }) => listEmployees(db, scope, query)
  )

  api.get(
    "/employees/:id",
    { schema: { params: idParamsSchema, response: { 200: employeeSchema } } },
    ({ scope, params }) => getEmployee(db, scope, params.id)
  )

  api.post(
    "/employees",
    {
      config: { permission: "manageCompany" },
      schema: { body: newEmployeeSchema, response: { 201: employeeSchema } },
    },
    async ({ scope, body }, reply) =>
      reply.status(201).send(await createEmployee(db, scope, body, clock.now()))
  )

  api.patch(
    "/employees/:id",
    {
      config: { permission: "manageCompany" },
      schema: {
        params: idParamsSchema,
        body: employeeUpdateSchema,
        response: { 200: employeeSchema },
      },
    },
    ({ scope, params, body }) =>
      updateEmployee(db, scope, params.id, body, clock.now())
  )

  api.post(
    "/employees/move",
    {
      config: { permission: "manageCompany" },
      schema: { body: employeeMoveSchema, response: { 200: moveResultSchema } },
    },
    ({ scope, body }) => moveEmployees(db, scope, body, clock.now())
  )
}
