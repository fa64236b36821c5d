import { resolvePrices } from "@matula/domain/orders/cost"
import type { OrderType } from "@matula/domain/orders/enums"
import {
  calculateOrderQuantities,
  type OrderQuantities,
} from "@matula/domain/orders/quantities"
import type { Roster } from "@matula/domain/rosters/schemas"
import type { MealPrices } from "@matula/domain/settings/schemas"
import type { Draft } from "store/drafts/slice"

type OrderEstimate = {
  quantities: OrderQuantities
  /** The only one available, the draft's, or else that of the last order. */
  supplier: Roster["suppliers"][number] | undefined
  /** Null until the company saves its prices. */
  pricesCents: MealPrices | null
}

/** The live summary. The server repeats it with the same domain functions. */
export function estimateOrder(
  { settings, suppliers, lastOrders }: Roster,
  type: OrderType,
  draft: Draft | undefined
): OrderEstimate {
  const supplierId =
    draft?.supplierId ??
    lastOrders.find((order) => order.type === type)?.supplierId
  const supplier =
    suppliers.length === 1
      ? suppliers[0]
      : suppliers.find(({ id }) => id === supplierId)
  return {
    quantities: calculateOrderQuantities(
      draft?.people.length ?? 0,
      type,
      settings
    ),
    supplier,
    pricesCents:
      settings.pricesCents &&
      resolvePrices(settings.pricesCents, supplier?.pricesCents ?? null),
  }
}
