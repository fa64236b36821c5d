import { combineReducers, type Reducer } from "@reduxjs/toolkit"
import type { KeyValueStorage } from "platform/KeyValueStorage"
import { FLUSH, type PersistConfig, persistReducer } from "redux-persist"
import { api } from "services/api/api"

import { connectionSlice } from "./connection/slice"
import { deviceSlice } from "./device/slice"
import { draftsSlice } from "./drafts/slice"
import { offlineCacheConfig } from "./offlineCache"
import { photoUploadsSlice } from "./photoUploads/slice"
import { ratingDraftsSlice } from "./ratingDrafts/slice"
import { reportFiltersSlice } from "./reportFilters/slice"
import { seenRatingsSlice } from "./seenRatings/slice"
import { sessionSlice } from "./session/slice"

export const STORAGE_KEY_PREFIX = "matula:"

const reducers = {
  api: api.reducer,
  connection: connectionSlice.reducer,
  device: deviceSlice.reducer,
  drafts: draftsSlice.reducer,
  photoUploads: photoUploadsSlice.reducer,
  ratingDrafts: ratingDraftsSlice.reducer,
  reportFilters: reportFiltersSlice.reducer,
  seenRatings: seenRatingsSlice.reducer,
  session: sessionSlice.reducer,
}

export type RootState = {
  [Key in keyof typeof reducers]: ReturnType<(typeof reducers)[Key]>
}

/**
 * Each slice is stored under its own key, so that a tick in a draft does not
 * rewrite the cache. A change to a slice's shape needs a higher `version` and
 * a `migrate` function.
 */
export function createRootReducer(
  storage: KeyValueStorage
): Reducer<RootState> {
  function persistSlice<State>(
    reducer: Reducer<State>,
    config: Omit<PersistConfig<State>, "storage">
  ): Reducer<State> {
    // After a `timeout`, redux-persist would overwrite the state it has not read.
    const persistConfig = {
      storage,
      keyPrefix: STORAGE_KEY_PREFIX,
      timeout: 0,
      ...config,
    }
    const reduceSlice = persistReducer(persistConfig, reducer) as Reducer<State>
    return (state, action) => {
      const nextState = reduceSlice(state, action)
      // A flush returns a copy of the slice, which would look like a change.
      return state && action.type === FLUSH ? state : nextState
    }
  }

  return combineReducers({
    api: persistSlice(reducers.api, offlineCacheConfig),
    connection: reducers.connection,
    device: persistSlice(reducers.device, {
      key: "device",
      version: 1,
      blacklist: ["requestedOrderId"],
    }),
    drafts: persistSlice(reducers.drafts, { key: "drafts", version: 1 }),
    photoUploads: reducers.photoUploads,
    ratingDrafts: persistSlice(reducers.ratingDrafts, {
      key: "ratingDrafts",
      version: 1,
    }),
    reportFilters: persistSlice(reducers.reportFilters, {
      key: "reportFilters",
      version: 1,
    }),
    seenRatings: persistSlice(reducers.seenRatings, {
      key: "seenRatings",
      version: 1,
    }),
    session: persistSlice(reducers.session, { key: "session", version: 1 }),
  })
}
