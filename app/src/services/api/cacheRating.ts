import type { Rating } from "@matula/domain/ratings/schemas"
import type { AppThunk } from "store/createStore"

import { ordersApi } from "./orders"
import { ratingsApi } from "./ratings"

/** Shows `rating` on its order at once; a refetch can take seconds. */
export function cacheRating(rating: Rating): AppThunk<void> {
  const { orderId, order } = rating
  return (dispatch) => {
    dispatch(
      ratingsApi.util.upsertQueryEntries([
        { endpointName: "getRating", arg: orderId, value: rating },
      ])
    )
    dispatch(
      ordersApi.util.updateQueryData("getOrder", orderId, (cachedOrder) => {
        cachedOrder.hasRating = true
      })
    )
    dispatch(
      ratingsApi.util.updateQueryData(
        "listUnratedOrders",
        { companyId: [order.companyId] },
        (orders) => orders.filter(({ id }) => id !== orderId)
      )
    )
  }
}
