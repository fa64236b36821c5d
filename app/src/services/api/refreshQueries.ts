import type { AppThunk } from "store/createStore"

import { api, type Tag } from "./api"

/**
 * Refetches the queries that provide `tags`. RTK Query skips one that is in
 * flight, whose response may predate the change, so that one runs again.
 */
export function refreshQueries(tags: readonly Tag[]): AppThunk<void> {
  return (dispatch, getState) => {
    const runningQueries = dispatch(api.util.getRunningQueriesThunk())
    dispatch(api.util.invalidateTags([...tags]))

    for (const runningQuery of runningQueries) {
      void runningQuery.then(() => {
        const isInvalidated = api.util
          .selectInvalidatedBy(getState(), tags)
          .some((entry) => entry.queryCacheKey === runningQuery.queryCacheKey)
        if (isInvalidated) {
          void runningQuery.refetch()
        }
      })
    }
  }
}
