import { createPageSchema } from "@matula/domain/api/lists"
import {
  companyQuerySchema,
  idParamsSchema,
} from "@matula/domain/api/parameters"
import {
  newSupplierSchema,
  supplierQuerySchema,
  supplierSchema,
  supplierUpdateSchema,
} from "@matula/domain/suppliers/schemas"

import type { ApiServer, ServerContext } from "../context"
import { createSupplier } from "./createSupplier"
import { listSuppliers } from "./listSuppliers"
import { updateSupplier } from "./updateSupplier"

export function registerSupplierRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/suppliers",
    {
      schema: {
        querystring: supplierQuerySchema,
        response: { 200: createPageSchema(supplierSchema) },
      },
    },
    ({ scope, query }) => listSuppliers(db, scope, query)
  )

  api.post(
    "/suppliers",
    {
      config: { permission: "manageCompany" },
      schema: { body: newSupplierSchema, response: { 201: supplierSchema } },
    },
    async ({ scope, body }, reply) =>
      reply.status(201).send(await createSupplier(db, scope, body, clock.now()))
  )

  api.patch(
    "/suppliers/:id",
    {
      config: { permission: "manageCompany" },
      schema: {
        params: idParamsSchema,
        querystring: companyQuerySchema,
        body: supplierUpdateSchema,
        response: { 200: supplierSchema },
      },
    },
    ({ scope, params, query, body }) =>
      updateSupplier(db, scope, { ...params, ...query }, body, clock.now())
  )
}
