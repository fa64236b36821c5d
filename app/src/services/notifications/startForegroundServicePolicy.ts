import type { ForegroundService } from "platform/ForegroundService"
import { AppState } from "react-native"
import type { RootState } from "store/createRootReducer"
import type { AppStore } from "store/createStore"
import { observeStore } from "store/observeStore"
import { selectMemberships } from "store/session/slice"

export function selectReceivesOrders(state: RootState): boolean {
  return selectMemberships(state).some(({ role }) => role === "restaurant")
}

function selectIsServiceRequired(state: RootState): boolean {
  return selectReceivesOrders(state) && !state.device.isServicePaused
}

/** Runs the service while a restaurant user is signed in and has not paused it. */
export function startForegroundServicePolicy(
  store: AppStore,
  service: ForegroundService
): void {
  // Updates are serialized, so that a stop never overtakes a start.
  let lastUpdate = Promise.resolve()

  function updateService(): void {
    lastUpdate = lastUpdate
      .then(() =>
        selectIsServiceRequired(store.getState())
          ? service.startService()
          : service.stopService()
      )
      .catch((error) => console.warn("Foreground service update failed", error))
  }

  updateService()
  observeStore(store, selectIsServiceRequired, updateService)
  // Retries a start that Android refused in the background.
  AppState.addEventListener("change", (appState) => {
    if (appState === "active") {
      updateService()
    }
  })
}
