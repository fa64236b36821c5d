import { resolvePrices } from "@matula/domain/orders/cost"
import {
  calculateOrderQuantities,
  type OrderQuantities,
} from "@matula/domain/orders/quantities"
import type { Roster } from "@matula/domain/rosters/schemas"
import type { MealPrices } from "@matula/domain/settings/schemas"
import type { DraftContent, DraftKey } from "store/drafts/slice"

import { listLastDayOrders } from "./lastOrders"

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
  draft: DraftKey & DraftContent
): OrderEstimate {
  const supplierId =
    draft.supplierId ?? listLastDayOrders(lastOrders, draft)[0]?.supplierId
  const supplier =
    suppliers.length === 1
      ? suppliers[0]
      : suppliers.find(({ id }) => id === supplierId)
  return {
    quantities: calculateOrderQuantities(
      draft.people.length,
      draft.type,
      settings
    ),
    supplier,
    pricesCents:
      settings.pricesCents &&
      resolvePrices(settings.pricesCents, supplier?.pricesCents ?? null),
  }
}
