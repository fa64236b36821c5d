import notifee from "@notifee/react-native"
import { t } from "i18next"
import BackgroundService from "react-native-background-actions"
import { colors } from "styles/tokens"

import type { ForegroundService } from "../ForegroundService"
import { NOTIFICATION_ICON } from "./createNotifications"

/** React Native runs timers in the background only while a task is pending. */
function waitUntilStopped(): Promise<void> {
  return new Promise(() => {})
}

// Notifee's own service holds no wake lock, so the CPU would suspend under it.
export const foregroundService: ForegroundService = {
  async startService() {
    if (BackgroundService.isRunning()) {
      return
    }
    await BackgroundService.start(waitUntilStopped, {
      taskName: "receiveOrders",
      taskTitle: t("notifications.service.title"),
      taskDesc: t("notifications.service.description"),
      taskIcon: { name: NOTIFICATION_ICON, type: "drawable" },
      color: colors.primary,
      foregroundServiceType: ["specialUse"],
    })
  },
  stopService: () => BackgroundService.stop(),
  isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
  openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
}
