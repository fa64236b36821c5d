import { StackActions } from "@react-navigation/native"
import isMatch from "lodash/isMatch"
import { useEffect } from "react"
import { setRequestedOrder } from "store/device/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"

import { navigationRef } from "./navigationRef"

/**
 * Opens a pressed notification's order. Its route does not exist until the
 * navigator is ready and has rendered the selected company's screens.
 */
export function useRequestedOrder(isNavigationReady: boolean): void {
  const dispatch = useAppDispatch()
  const orderId = useAppSelector((state) => state.device.requestedOrderId)

  useEffect(() => {
    if (!isNavigationReady || orderId === null) {
      return
    }
    const route = { name: "OrderDetail", params: { orderId } }
    if (!isMatch(navigationRef.getCurrentRoute() ?? {}, route)) {
      navigationRef.dispatch(StackActions.push(route.name, route.params))
    }
    dispatch(setRequestedOrder(null))
  }, [dispatch, isNavigationReady, orderId])
}
