import { formatCount } from "../format/counts"
import { formatDateTime } from "../format/dates"
import { formatCurrency, formatLiters } from "../format/numbers"
import { calculateTotalCents } from "./cost"
import { getQuantitiesPerPerson } from "./quantities"
import type { Order } from "./schemas"

export const ICE_RULES_TEXT =
  "Os garrafões são arredondados para cima. O gelo não é cobrado."

export function explainPrices(order: Order): string {
  if (order.status === "cancelled") {
    return "Pedido cancelado: este valor não entra nos custos nem na medição."
  }
  const centsPerPerson = calculateTotalCents(
    getQuantitiesPerPerson(order),
    order.pricesCents
  )
  return `${formatCurrency(centsPerPerson)} por pessoa, com os preços em vigor no envio (${formatDateTime(order.createdAt)}).`
}

/** The steps from the order's own ice settings to its bottles. */
export function explainIce(
  order: Order
): { operation: string; result: string }[] {
  const people = formatCount(order.people.length, "person")
  const liters = formatLiters(order.iceLiters)
  return [
    {
      operation: `${people} × ${formatLiters(order.iceLitersPerPerson)}`,
      result: liters,
    },
    {
      operation: `${liters} ÷ ${formatLiters(order.bottleLiters)} por garrafão`,
      result: formatCount(order.iceBottles, "bottle"),
    },
  ]
}
