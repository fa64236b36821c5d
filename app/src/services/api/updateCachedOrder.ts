import type { Order } from "@matula/domain/orders/schemas"
import type { AppThunk } from "store/createStore"

import { ordersApi } from "./orders"

/** Shows a changed order at once; on a weak signal the refetch takes seconds. */
export function updateCachedOrder(order: Order): AppThunk<void> {
  return (dispatch, getState) => {
    const { updateQueryData, selectCachedArgsForQuery } = ordersApi.util
    dispatch(updateQueryData("getOrder", order.id, () => order))

    for (const filters of selectCachedArgsForQuery(
      getState(),
      "listOpenOrders"
    )) {
      dispatch(
        updateQueryData("listOpenOrders", filters, (orders) =>
          orders.map((cached) => (cached.id === order.id ? order : cached))
        )
      )
    }
  }
}
