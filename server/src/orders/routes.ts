import { createPageSchema } from "@matula/domain/api/lists"
import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  orderQuerySchema,
  orderSchema,
  orderSubmissionSchema,
  orderSummarySchema,
  statusChangeSchema,
} from "@matula/domain/orders/schemas"

import type { ApiServer, ServerContext } from "../context"
import { changeOrderStatus } from "./changeOrderStatus"
import { getOrder } from "./getOrder"
import { listOrders } from "./listOrders"
import { submitOrder } from "./submitOrder"

export function registerOrderRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.post(
    "/orders",
    {
      config: { permission: "submitOrders" },
      schema: {
        body: orderSubmissionSchema,
        response: { 200: orderSchema, 201: orderSchema },
      },
    },
    async ({ scope, body }, reply) => {
      const { order, isReplay } = await submitOrder(
        db,
        scope,
        body,
        clock.now()
      )
      return reply.status(isReplay ? 200 : 201).send(order)
    }
  )

  api.get(
    "/orders",
    {
      schema: {
        querystring: orderQuerySchema,
        response: { 200: createPageSchema(orderSummarySchema) },
      },
    },
    ({ scope, query }) => listOrders(db, scope, query, clock.now())
  )

  api.get(
    "/orders/:id",
    { schema: { params: idParamsSchema, response: { 200: orderSchema } } },
    ({ scope, params }) => getOrder(db, scope, params.id)
  )

  api.post(
    "/orders/:id/status",
    {
      schema: {
        params: idParamsSchema,
        body: statusChangeSchema,
        response: { 200: orderSchema },
      },
    },
    ({ scope, params, body }) =>
      changeOrderStatus(db, scope, params.id, body, clock)
  )
}
