import type { FilePicker } from "./FilePicker"
import type { ForegroundService } from "./ForegroundService"
import type { KeyValueStorage } from "./KeyValueStorage"
import type { NetworkMonitor } from "./NetworkMonitor"
import type { Notifications } from "./Notifications"
import type { Photos } from "./Photos"
import type { Sharing } from "./Sharing"
import type { TokenStorage } from "./TokenStorage"

/** Everything that differs between Android and the browser. */
export type PlatformServices = {
  tokenStorage: TokenStorage
  keyValueStorage: KeyValueStorage
  network: NetworkMonitor
  notifications: Notifications
  /** Null in a browser. */
  foregroundService: ForegroundService | null
  filePicker: FilePicker
  photos: Photos
  sharing: Sharing
  /** Makes a browser ask before it reloads or closes. Returns the cleanup. */
  preventUnload?: () => () => void
}
