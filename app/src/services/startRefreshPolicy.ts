import throttle from "lodash/throttle"
import type { NetworkMonitor } from "platform/NetworkMonitor"
import { AppState } from "react-native"
import { selectIsOffline, updateConnection } from "store/connection/slice"
import type { AppStore } from "store/createStore"
import { observeStore } from "store/observeStore"

import { api, TAGS } from "./api/api"

// Bounds the retries when the health probe succeeds but a query keeps failing.
const MIN_REFRESH_INTERVAL_MS = 3000

/** Refetches what is on screen on return to the foreground or to the server. */
export function startRefreshPolicy(
  store: AppStore,
  network: NetworkMonitor
): void {
  const refreshScreen = throttle(
    () => store.dispatch(api.util.invalidateTags([...TAGS])),
    MIN_REFRESH_INTERVAL_MS
  )

  network.startMonitoring((report) => store.dispatch(updateConnection(report)))
  observeStore(store, selectIsOffline, (isOffline) => {
    if (!isOffline) {
      refreshScreen()
    }
  })
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      network.probeServer()
      refreshScreen()
    }
  })
}
