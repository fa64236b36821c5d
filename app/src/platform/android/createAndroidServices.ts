import { createNetworkMonitor } from "../createNetworkMonitor"
import type { PlatformServices } from "../PlatformServices"
import { createKeyValueStorage } from "./createKeyValueStorage"
import { createNotifications } from "./createNotifications"
import { filePicker } from "./filePicker"
import { photos } from "./photos"
import { sharing } from "./sharing"
import { tokenStorage } from "./tokenStorage"

export function createAndroidServices(apiUrl: string): PlatformServices {
  return {
    tokenStorage,
    keyValueStorage: createKeyValueStorage(),
    network: createNetworkMonitor(apiUrl),
    notifications: createNotifications(),
    filePicker,
    photos,
    sharing,
  }
}
