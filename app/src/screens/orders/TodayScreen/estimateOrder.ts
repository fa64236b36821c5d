import { resolvePrices } from "@matula/domain/orders/cost"
import type { OrderType } from "@matula/domain/orders/enums"
import {
  calculateOrderQuantities,
  type OrderQuantities,
} from "@matula/domain/orders/quantities"
import type { Roster } from "@matula/domain/rosters/schemas"
import type { MealPrices } from "@matula/domain/settings/schemas"
import type { Draft } from "store/drafts/slice"

export type OrderEstimate = {
  quantities: OrderQuantities
  /** Undefined when none is available, or until one of several is picked. */
  supplier: Roster["suppliers"][number] | undefined
  /** Null until the company saves its prices. */
  pricesCents: MealPrices | null
}

/** The live summary. The server repeats it with the same domain functions. */
export function estimateOrder(
  { settings, suppliers }: Roster,
  type: OrderType,
  draft: Draft | undefined
): OrderEstimate {
  const supplier =
    suppliers.length === 1
      ? suppliers[0]
      : suppliers.find(({ id }) => id === draft?.supplierId)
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
