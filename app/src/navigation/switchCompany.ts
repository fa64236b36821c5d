import { StackActions } from "@react-navigation/native"
import type { AppThunk } from "store/createStore"
import { chooseCompany } from "store/session/slice"

import { navigationRef } from "./navigationRef"

/** Closes the previous company's screens, then selects `optionId`. */
export function switchCompany(optionId: string): AppThunk<void> {
  return (dispatch) => {
    const pushedScreenCount = navigationRef.current?.getRootState()?.index ?? 0
    if (pushedScreenCount > 0) {
      navigationRef.dispatch(StackActions.popToTop())
    }
    dispatch(chooseCompany(optionId))
  }
}
