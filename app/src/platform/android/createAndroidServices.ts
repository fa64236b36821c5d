import { createNetworkMonitor } from "../createNetworkMonitor"
import type { PlatformServices } from "../PlatformServices"
import { createKeyValueStorage } from "./createKeyValueStorage"
import { createNotifications } from "./createNotifications"
import { filePicker } from "./filePicker"
import { foregroundService } from "./foregroundService"
import { photos } from "./photos"
import { sharing } from "./sharing"
import { tokenStorage } from "./tokenStorage"

export function createAndroidServices(apiUrl: string): PlatformServices {
  const keyValueStorage = createKeyValueStorage()
  return {
    tokenStorage,
    keyValueStorage,
    network: createNetworkMonitor(apiUrl),
    notifications: createNotifications(keyValueStorage),
    foregroundService,
    filePicker,
    photos,
    sharing,
  }
}
