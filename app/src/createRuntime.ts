import "locales/i18n"

import { openOrder } from "navigation/openOrder"
import type { PlatformServices } from "platform/PlatformServices"
import type { ReactNode } from "react"
import { createEventFeedGateway } from "services/events/createEventFeedGateway"
import type { PushGateway } from "services/events/PushGateway"
import { startLiveUpdates } from "services/events/startLiveUpdates"
import { HttpClient } from "services/http/HttpClient"
import { startForegroundServicePolicy } from "services/notifications/startForegroundServicePolicy"
import { startOrderNotifications } from "services/notifications/startOrderNotifications"
import { startPickerRecovery } from "services/ratings/pickerRecovery"
import { startPhotoCleanup } from "services/ratings/startPhotoCleanup"
import { startRefreshPolicy } from "services/startRefreshPolicy"
import { bindCacheToUser } from "store/bindCacheToUser"
import { type AppStore, createStore } from "store/createStore"
import { restoreSession } from "store/session/thunks"
import { startPersistence } from "store/startPersistence"

export type RuntimeOptions = {
  /** The server's address, ending in `/api`. */
  apiUrl: string
  platformServices: PlatformServices
  /** Defaults to the gateway on the server's event feed. */
  pushGateway?: PushGateway
  /** Rendered below the sign-in form. */
  signInAccessory?: ReactNode
}

export type Runtime = Omit<RuntimeOptions, "pushGateway"> & {
  store: AppStore
  httpClient: HttpClient
  /** Resolves once the stored state and session are restored. */
  ready: Promise<void>
}

/**
 * Creates what belongs to the process rather than to a React tree: on Android
 * the event feed keeps running after the activity is destroyed.
 */
export function createRuntime(options: RuntimeOptions): Runtime {
  const { apiUrl, platformServices } = options
  const { network, notifications, foregroundService } = platformServices
  const httpClient = new HttpClient(apiUrl)
  const pushGateway =
    options.pushGateway ??
    createEventFeedGateway(apiUrl, () => httpClient.token)
  const store = createStore({ platformServices, httpClient })

  async function startServices(): Promise<void> {
    await startPersistence(store, platformServices.keyValueStorage)
    await store.dispatch(restoreSession())
    bindCacheToUser(store)
    startRefreshPolicy(store, network)
    startOrderNotifications(store, pushGateway, notifications)
    startLiveUpdates(store, pushGateway)
    startPhotoCleanup(store, platformServices.photos)
    startPickerRecovery(platformServices.keyValueStorage)
    if (foregroundService) {
      startForegroundServicePolicy(store, foregroundService)
    }
  }

  const ready = startServices()
  // Set synchronously: Android drops a background event that has no handler.
  notifications.setPressHandler((target) => {
    void ready.then(() => store.dispatch(openOrder(target)))
  })

  return { ...options, store, httpClient, ready }
}
