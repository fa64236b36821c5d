import { orderTypeLabels } from "@matula/domain/format/labels"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { t } from "i18next"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

/** "Plantio 1 · Campo · nº 1042" */
export function formatOrderTitle(order: OrderSummary): string {
  return joinDetails(
    truncateName(order.teamName),
    orderTypeLabels[order.type],
    t("orders.number", { orderNumber: order.orderNumber })
  )
}
