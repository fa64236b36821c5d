import { useNavigation } from "@react-navigation/native"
import { useOpenReportOrders } from "components/reports/useOpenReportOrders"
import { useReportFilters } from "components/reports/useReportFilters"

import type { BreakdownItem } from "./breakdownItems"

/**
 * Returns a function that opens the orders behind an item. An employee's open
 * in the meal history, which shows that person's share of each, unless a filter
 * excludes some of them.
 */
export function useOpenBreakdownItem(): (item: BreakdownItem) => void {
  const navigation = useNavigation()
  const openOrders = useOpenReportOrders()
  const { selection, filters } = useReportFilters()
  const { frontId, teamId, supplierId } = selection
  const coversAllOrders = [...frontId, ...teamId, ...supplierId].length === 0

  return ({ name, orderFilters }) => {
    const employeeId = orderFilters.employeeId?.[0]
    if (employeeId && coversAllOrders) {
      const { startDate, endDate } = filters
      navigation.navigate("MealHistory", { employeeId, startDate, endDate })
    } else {
      openOrders(name, orderFilters)
    }
  }
}
