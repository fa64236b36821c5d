import { formatCount } from "@matula/domain/format/counts"
import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { formatList } from "@matula/domain/format/formatList"
import {
  orderStatusLabels,
  orderTypeLabels,
} from "@matula/domain/format/labels"
import { formatCurrency, formatLiters } from "@matula/domain/format/numbers"
import { listCostLines } from "@matula/domain/orders/cost"
import type { Order } from "@matula/domain/orders/schemas"
import { t } from "i18next"
import { joinDetails } from "utils/joinDetails"

/** A chat message. It names no employee, since messages get forwarded. */
export function formatOrderSummary(order: Order): string {
  const meals = listCostLines(order, order.pricesCents).map((line) =>
    formatCount(line.quantity, line.meal)
  )
  const lines = [
    joinDetails(
      t("orders.detailTitle", { orderNumber: order.orderNumber }),
      orderTypeLabels[order.type],
      orderStatusLabels[order.status]
    ),
    order.companyName,
    joinDetails(order.frontName, order.teamName),
    t("orders.summary.supplier", { supplierName: order.supplierName }),
    t("orders.summary.pickup", {
      date: formatDateWithWeekday(order.serviceDate),
      time: order.requestedTime,
    }),
    `${formatCount(order.people.length, "person")}: ${formatList(meals)}`,
    order.iceLiters > 0 &&
      t("orders.summary.ice", {
        liters: formatLiters(order.iceLiters),
        bottles: formatCount(order.iceBottles, "bottle"),
      }),
    order.status !== "cancelled" &&
      t("orders.summary.total", { total: formatCurrency(order.totalCents) }),
    order.note !== null && t("orders.summary.note", { note: order.note }),
  ]
  return lines.filter(Boolean).join("\n")
}
