import type { OrderSummary } from "@matula/domain/orders/schemas"
import type { QueryState } from "components/feedback/QueryContent"
import { useClock } from "hooks/useClock"
import { useListOpenOrdersQuery } from "services/api/orders"
import { useAppSelector } from "store/hooks"
import { selectMemberships } from "store/session/slice"

type Queue = {
  query: QueryState<OrderSummary[]>
  pendingOrders: OrderSummary[]
}

/** The open orders of every restaurant membership, whichever is selected. */
export function useQueue(): Queue {
  const { today } = useClock()
  const companyId = useAppSelector(selectMemberships)
    .filter((membership) => membership.role === "restaurant")
    .map((membership) => membership.companyId)
  const query = useListOpenOrdersQuery(
    { companyId, today },
    { skip: companyId.length === 0 }
  )
  const pendingOrders = (query.currentData ?? []).filter(
    (order) => order.status === "pending" && order.serviceDate >= today
  )
  return { query, pendingOrders }
}
