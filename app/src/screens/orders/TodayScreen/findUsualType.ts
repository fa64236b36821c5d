import { ORDER_TYPES, type OrderType } from "@matula/domain/orders/enums"
import type { Roster } from "@matula/domain/rosters/schemas"
import { addCalendarDays } from "@matula/domain/time/calendar"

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
