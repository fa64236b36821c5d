import type { OrderSummary } from "@matula/domain/orders/schemas"
import { getToday } from "@matula/domain/time/localTime"
import { ordersApi } from "services/api/orders"
import type { AppThunk } from "store/createStore"
import { selectMemberships } from "store/session/slice"

/** The open orders that may await the user, or null when the request fails. */
export function loadOpenOrders(): AppThunk<Promise<OrderSummary[] | null>> {
  return async (dispatch, getState) => {
    const companyId = selectMemberships(getState())
      .filter(({ role }) => role === "restaurant" || role === "supervisor")
      .map((membership) => membership.companyId)
    if (companyId.length === 0) {
      return []
    }

    const filters = { companyId, today: getToday(new Date()) }
    // `initiate` would share a request in flight, whose response may be stale.
    await dispatch(
      ordersApi.util.getRunningQueryThunk("listOpenOrders", filters)
    )
    const result = await dispatch(
      ordersApi.endpoints.listOpenOrders.initiate(filters, {
        subscribe: false,
        forceRefetch: true,
      })
    )
    return result.isSuccess ? result.data : null
  }
}
