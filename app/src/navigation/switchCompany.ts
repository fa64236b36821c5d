import { StackActions } from "@react-navigation/native"
import type { AppThunk } from "store/createStore"
import { chooseCompany } from "store/session/slice"

import { navigationRef } from "./navigationRef"

function hasPushedScreens(): boolean {
  return Boolean(navigationRef.current?.getRootState()?.index)
}

/** Closes the previous company's screens, then selects `optionId`. */
export function switchCompany(optionId: string): AppThunk<void> {
  return (dispatch) => {
    if (hasPushedScreens()) {
      navigationRef.dispatch(StackActions.popToTop())
    }
    // An edited form refuses to close, and a switch would discard its edits.
    if (!hasPushedScreens()) {
      dispatch(chooseCompany(optionId))
    }
  }
}
