import { COUNTED_STATUSES } from "@matula/domain/reports/totals"
import { useOpenOrderList } from "hooks/useOpenOrderList"
import type { OrderFilters } from "services/api/orders"

import { useReportFilters } from "./useReportFilters"

/** Returns a function that opens the report's orders, narrowed by `rowFilters`. */
export function useOpenReportOrders(): (
  title: string,
  rowFilters: OrderFilters
) => void {
  const openOrderList = useOpenOrderList()
  const { filters } = useReportFilters()
  return (title, rowFilters) =>
    openOrderList(title, {
      ...filters,
      status: COUNTED_STATUSES,
      ...rowFilters,
    })
}
