import { ORDER_STATUSES, type OrderStatus } from "../orders/enums"
import type { DashboardTotals } from "./schemas"

export const NO_ORDERS: Record<OrderStatus, number> = {
  pending: 0,
  preparing: 0,
  ready: 0,
  picked_up: 0,
  cancelled: 0,
}

export function sumTotals(fronts: DashboardTotals[]): DashboardTotals {
  const totals = {
    monthCostCents: 0,
    orderCountByStatus: { ...NO_ORDERS },
    overdueOrderCount: 0,
    earlierUnfinishedOrderCount: 0,
  }
  for (const front of fronts) {
    totals.monthCostCents += front.monthCostCents
    totals.overdueOrderCount += front.overdueOrderCount
    totals.earlierUnfinishedOrderCount += front.earlierUnfinishedOrderCount
    for (const status of ORDER_STATUSES) {
      totals.orderCountByStatus[status] += front.orderCountByStatus[status]
    }
  }
  return totals
}
