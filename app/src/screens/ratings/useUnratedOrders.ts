import type { OrderSummary } from "@matula/domain/orders/schemas"
import { addCalendarDays, resolvePeriod } from "@matula/domain/time/calendar"
import type { QueryState } from "components/feedback/QueryContent"
import { useClock } from "hooks/useClock"
import type { OrderFilters } from "services/api/orders"
import { useListUnratedOrdersQuery } from "services/api/ratings"
import { useAppSelector } from "store/hooks"
import { selectCompanyOption, selectUser } from "store/session/slice"

type UnratedOrders = {
  query: QueryState<OrderSummary[]>
  /** Served in the last 7 days or later. */
  recentOrders: OrderSummary[]
  /** Selects the orders that precede `recentOrders`. */
  olderOrderFilters: OrderFilters
}

/** The picked-up orders that a supervisor has placed and not yet rated. */
export function useUnratedOrders(): UnratedOrders {
  const user = useAppSelector(selectUser)
  const company = useAppSelector(selectCompanyOption)
  const { startDate } = resolvePeriod("last7Days", useClock().today)
  const filters: OrderFilters = {
    companyId: company?.companyIds,
    createdBy: user && [user.id],
    status: ["picked_up"],
    hasRating: false,
  }
  const query = useListUnratedOrdersQuery(
    { ...filters, startDate },
    { skip: company?.role !== "supervisor" }
  )
  return {
    query,
    recentOrders: (query.currentData ?? []).filter(
      (order) => order.serviceDate >= startDate
    ),
    olderOrderFilters: { ...filters, endDate: addCalendarDays(startDate, -1) },
  }
}
