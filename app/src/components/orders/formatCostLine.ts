import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { Meal } from "@matula/domain/orders/enums"
import { preventLineBreaks } from "utils/preventLineBreaks"

type CostLine = { meal: Meal; quantity: number; unitPriceCents: number }

/** "7 almoços × R$ 22,00" */
export function formatCostLine({
  meal,
  quantity,
  unitPriceCents,
}: CostLine): string {
  const price = preventLineBreaks(`× ${formatCurrency(unitPriceCents)}`)
  return `${formatCount(quantity, meal)} ${price}`
}
