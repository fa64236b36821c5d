import { idParamsSchema } from "@matula/domain/api/parameters"

import type { ApiServer, ServerContext } from "../context"
import { fileSchema } from "../http/responseSchemas"
import { sendAttachment } from "../http/sendAttachment"
import { getOrder } from "../orders/getOrder"
import { PDF_CONTENT_TYPE } from "../pdf/renderPdf"
import { renderPackingList } from "./renderPackingList"

export function registerPackingListRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/orders/:id/packing-list",
    {
      schema: {
        params: idParamsSchema,
        produces: [PDF_CONTENT_TYPE],
        response: { 200: fileSchema },
      },
    },
    async ({ scope, params }, reply) => {
      const order = await getOrder(db, scope, params.id)
      return sendAttachment(reply, {
        fileName: `romaneio-${order.orderNumber}-${order.serviceDate}.pdf`,
        contentType: PDF_CONTENT_TYPE,
        body: await renderPackingList(db, scope, order, clock.now()),
      })
    }
  )
}
