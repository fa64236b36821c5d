import { createNetworkMonitor } from "../createNetworkMonitor"
import type { PlatformServices } from "../PlatformServices"
import { createNotifications } from "./createNotifications"
import { createPhotos } from "./createPhotos"
import { filePicker } from "./filePicker"
import { preventUnload } from "./preventUnload"
import { sharing } from "./sharing"
import { keyValueStorage, reloadOnTokenChange, tokenStorage } from "./storage"

export function createWebServices(apiUrl: string): PlatformServices {
  const network = createNetworkMonitor(apiUrl)
  // In Chromium, NetInfo does not listen to these two events.
  addEventListener("online", network.probeServer)
  addEventListener("offline", network.probeServer)
  reloadOnTokenChange()

  return {
    tokenStorage,
    keyValueStorage,
    network,
    notifications: createNotifications(),
    foregroundService: null,
    filePicker,
    photos: createPhotos(),
    sharing,
    preventUnload,
  }
}
