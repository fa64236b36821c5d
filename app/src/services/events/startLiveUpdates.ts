import throttle from "lodash/throttle"
import { api, type Tag, TAGS } from "services/api/api"
import { selectIsOffline, updateConnection } from "store/connection/slice"
import type { AppStore } from "store/createStore"
import { observeStore } from "store/observeStore"
import { expireSession, selectUser } from "store/session/slice"
import { refreshSession } from "store/session/thunks"

import type { PushGateway, PushMessage } from "./PushGateway"

// A burst of events refetches at its start and then once per interval.
const REFRESH_INTERVAL_MS = 750

/** Keeps the gateway registered while signed in, and refetches on its events. */
export function startLiveUpdates(store: AppStore, gateway: PushGateway): void {
  const staleTags = new Set<Tag>()
  const refreshStaleTags = throttle(() => {
    store.dispatch(api.util.invalidateTags([...staleTags]))
    staleTags.clear()
  }, REFRESH_INTERVAL_MS)

  function markStale(tags: readonly Tag[]): void {
    tags.forEach((tag) => staleTags.add(tag))
    refreshStaleTags()
  }

  function reloadEverything(): void {
    void store.dispatch(refreshSession())
    markStale(TAGS)
  }

  function handleMessage({ type }: PushMessage): void {
    const isFeedConnected =
      type !== "disconnected" && type !== "unauthenticated"
    store.dispatch(updateConnection({ isFeedConnected }))

    switch (type) {
      case "authenticated":
      case "access.updated":
        return reloadEverything()
      case "order.created":
      case "order.updated":
        return markStale(["Orders"])
      case "rating.created":
        return markStale(["Orders", "Ratings"])
      case "company.updated":
        return markStale(["Company"])
      case "unauthenticated":
        store.dispatch(expireSession())
    }
  }

  function updateRegistration(): void {
    const state = store.getState()
    if (selectUser(state)) {
      gateway.register(state.device.deviceId)
    } else {
      gateway.unregister()
    }
  }

  gateway.onMessage(handleMessage)
  updateRegistration()
  observeStore(store, (state) => selectUser(state)?.id, updateRegistration)
  // When the server answers again, skip the rest of the reconnection backoff.
  observeStore(store, selectIsOffline, (isOffline) => {
    if (!isOffline && !store.getState().connection.isFeedConnected) {
      updateRegistration()
    }
  })
}
