import { useNavigation } from "@react-navigation/native"
import { useCallback } from "react"
import { ordersApi } from "services/api/orders"

/** Returns a function that prefetches an order and opens its detail. */
export function useOpenOrder(): (orderId: string) => void {
  const navigation = useNavigation()
  const prefetchOrder = ordersApi.usePrefetch("getOrder")
  return useCallback(
    (orderId) => {
      void prefetchOrder(orderId)
      navigation.navigate("OrderDetail", { orderId })
    },
    [navigation, prefetchOrder]
  )
}
