import type { NewSession } from "@matula/domain/auth/schemas"
import isEqual from "lodash/isEqual"
import { api } from "services/api/api"
import { authApi } from "services/api/auth"
import type { AppThunk } from "store/createStore"

import {
  endSession,
  expireSession,
  selectMemberships,
  startSession,
  updateSession,
} from "./slice"

/** Reads the stored token. It makes no request, so it works offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, platformServices }) => {
    httpClient.token = await platformServices.tokenStorage.loadToken()
    if (!httpClient.token) {
      dispatch(expireSession())
    }
  }
}

export function signIn({
  token,
  ...session
}: NewSession): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, platformServices }) => {
    await platformServices.tokenStorage.saveToken(token)
    httpClient.token = token
    dispatch(startSession(session))
  }
}

/** Clears the device without waiting for the server, so it works offline. */
export function signOut(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, platformServices }) => {
    const { token } = httpClient
    httpClient.token = null
    dispatch(endSession({ userId }))
    await platformServices.tokenStorage.clearToken()
    await dispatch(
      authApi.endpoints.revokeSession.initiate(token, { track: false })
    )
  }
}

/** Reloads the memberships. On failure the stored ones stay in use. */
export function refreshSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data: session } = await dispatch(
      authApi.endpoints.loadSession.initiate(undefined, { track: false })
    )
    if (
      session &&
      !isEqual(session.memberships, selectMemberships(getState()))
    ) {
      dispatch(updateSession(session))
      // Cached data may be outside the new scope.
      dispatch(api.util.resetApiState())
    }
  }
}
