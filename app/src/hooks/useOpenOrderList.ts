import { StackActions, useNavigation } from "@react-navigation/native"
import { toRouteParams } from "navigation/filterRouteParams"
import type { OrderFilters } from "services/api/orders"

/** Returns a function that opens the orders behind a figure or a row. */
export function useOpenOrderList(): (
  title: string,
  filters: OrderFilters
) => void {
  const navigation = useNavigation()
  return (title, filters) =>
    navigation.dispatch(
      StackActions.push("FilteredOrders", { title, ...toRouteParams(filters) })
    )
}
