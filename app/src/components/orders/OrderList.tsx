import type { OrderSummary } from "@matula/domain/orders/schemas"
import { PagedList } from "components/lists/PagedList"
import type { ReactElement } from "react"
import {
  type OrderFilters,
  useListOrdersInfiniteQuery,
} from "services/api/orders"

import { DateHeading } from "./DateHeading"
import { OrderRow } from "./OrderRow"

type OrderListProps = {
  filters: OrderFilters
  emptyState: ReactElement
}

/** An order's row, below a heading when it is the first of its date. */
export function renderDatedOrder(
  order: OrderSummary,
  previousOrder: OrderSummary | undefined
): ReactElement {
  return (
    <>
      {order.serviceDate !== previousOrder?.serviceDate && (
        <DateHeading date={order.serviceDate} />
      )}
      <OrderRow order={order} />
    </>
  )
}

/** Orders grouped by date, latest first. */
export function OrderList({
  filters,
  emptyState,
}: OrderListProps): ReactElement {
  const query = useListOrdersInfiniteQuery(filters)
  return (
    <PagedList
      query={query}
      emptyState={emptyState}
      renderItem={renderDatedOrder}
    />
  )
}
