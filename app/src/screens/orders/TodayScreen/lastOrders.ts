import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Roster } from "@matula/domain/rosters/schemas"
import { addCalendarDays } from "@matula/domain/time/calendar"
import type { DraftKey } from "store/drafts/slice"

const RECENT_DAY_COUNT = 7

/** The first type ordered in the week before `serviceDate`, or else ever. */
export function findUsualType(
  lastOrders: Roster["lastOrders"],
  serviceDate: string
): OrderType | undefined {
  const startDate = addCalendarDays(serviceDate, -RECENT_DAY_COUNT)
  const recentOrders = lastOrders.filter(
    (order) => order.serviceDate >= startDate
  )
  const orders = recentOrders.length > 0 ? recentOrders : lastOrders
  return ORDER_TYPES.find((type) => orders.some((order) => order.type === type))
}

/**
 * The orders of `type` on its last day up to `serviceDate`, or else on its
 * first day after. A day has several when someone arrives late.
 */
export function listLastDayOrders(
  lastOrders: Roster["lastOrders"],
  { type, serviceDate }: DraftKey
): Roster["lastOrders"] {
  const orders = lastOrders.filter((order) => order.type === type)
  const lastOrder =
    orders.find((order) => order.serviceDate <= serviceDate) ?? orders.at(-1)
  return orders.filter((order) => order.serviceDate === lastOrder?.serviceDate)
}
