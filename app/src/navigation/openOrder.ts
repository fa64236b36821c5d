import type { NotificationTarget } from "platform/Notifications"
import type { AppThunk } from "store/createStore"
import { setRequestedOrder } from "store/device/slice"
import { selectCompanyOption, selectMemberships } from "store/session/slice"

import { switchCompany } from "./switchCompany"

/** Opens a notification's order, switching to its company if necessary. */
export function openOrder({
  companyId,
  orderId,
}: NotificationTarget): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState()
    if (
      !selectMemberships(state).some(
        (membership) => membership.companyId === companyId
      )
    ) {
      return
    }
    if (!selectCompanyOption(state)?.companyIds.includes(companyId)) {
      dispatch(switchCompany(companyId))
    }
    dispatch(setRequestedOrder(orderId))
  }
}
