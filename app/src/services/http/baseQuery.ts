import type { BaseQueryFn } from "@reduxjs/toolkit/query"
import type { AxiosRequestConfig } from "axios"
import { updateConnection } from "store/connection/slice"
import type { ThunkServices } from "store/createStore"
import { expireSession } from "store/session/slice"

import { type RequestError, toRequestError } from "./errors"

/** Sends a request, and records what its outcome says about the connection. */
export const baseQuery: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  RequestError
> = async (config, { dispatch, extra, signal }) => {
  const { httpClient, platformServices } = extra as ThunkServices
  const requestToken = httpClient.token
  try {
    const { data } = await httpClient.sendRequest({ ...config, signal })
    dispatch(updateConnection({ isServerReachable: true }))
    // RTK Query requires a value, and a 204 response has none.
    return { data: data ?? null }
  } catch (cause) {
    const error = toRequestError(cause)
    if (error.code === "no_response" && !signal.aborted) {
      dispatch(updateConnection({ isServerReachable: false }))
      platformServices.network.probeServer()
    }
    // A late 401 for an earlier token must not end the current session.
    if (error.code === "unauthenticated" && requestToken === httpClient.token) {
      dispatch(expireSession())
    }
    return { error }
  }
}
