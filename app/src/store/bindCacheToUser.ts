import { api } from "services/api/api"

import type { AppStore } from "./createStore"
import { observeStore } from "./observeStore"
import { selectUser } from "./session/slice"

/** Empties the cache at sign-in, at sign-out and when the session expires. */
export function bindCacheToUser(store: AppStore): void {
  function clearCache(): void {
    store.dispatch(api.util.resetApiState())
  }

  // Writes are throttled, so the process may have ended before the last one.
  if (!selectUser(store.getState())) {
    clearCache()
  }
  observeStore(store, (state) => selectUser(state)?.id, clearCache)
}
