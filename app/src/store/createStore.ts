import {
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit"
import type { PlatformServices } from "platform/PlatformServices"
import { api } from "services/api/api"
import type { HttpClient } from "services/http/HttpClient"

import { createRootReducer, type RootState } from "./createRootReducer"
import { retainOfflineQueries } from "./offlineCache"

export type ThunkServices = {
  platformServices: PlatformServices
  httpClient: HttpClient
}

export type AppThunk<Result> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>

export function createStore(services: ThunkServices): AppStore {
  return configureStore({
    reducer: createRootReducer(services.platformServices.keyValueStorage),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainOfflineQueries, api.middleware),
  })
}
