import type { DashboardFront } from "@matula/domain/dashboard/schemas"
import sortBy from "lodash/sortBy"

import { listTeamsMissingOrder } from "../listTeamsMissingOrder"

function hasOrdersToday(front: DashboardFront): boolean {
  return Object.values(front.orderCountByStatus).some((count) => count > 0)
}

/** Fronts with overdue orders come first, then those that miss an order. */
export function listFrontsByUrgency(
  fronts: DashboardFront[]
): DashboardFront[] {
  return sortBy(
    fronts.filter((front) => front.active || hasOrdersToday(front)),
    [
      (front) => -front.overdueOrderCount,
      (front) => -listTeamsMissingOrder(front).length,
    ]
  )
}
