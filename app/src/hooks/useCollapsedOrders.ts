import type { OrderSummary } from "@matula/domain/orders/schemas"
import { useState } from "react"
import {
  type OrderFilters,
  useListOrdersInfiniteQuery,
} from "services/api/orders"

export type CollapsedOrders = {
  orders: OrderSummary[]
  hasNextPage: boolean
  isExpanded: boolean
  setIsExpanded: (isExpanded: boolean) => void
  /** Does nothing while the section is collapsed. */
  loadNextPage: () => void
}

/** A paged section of orders at the end of a list, collapsed at first. */
export function useCollapsedOrders(filters: OrderFilters): CollapsedOrders {
  const [isExpanded, setIsExpanded] = useState(false)
  const { currentData, hasNextPage, fetchNextPage } =
    useListOrdersInfiniteQuery(filters)
  const orders = currentData?.pages.flatMap((page) => page.items) ?? []

  function loadNextPage(): void {
    if (isExpanded && hasNextPage) {
      void fetchNextPage()
    }
  }

  return { orders, hasNextPage, isExpanded, setIsExpanded, loadNextPage }
}
