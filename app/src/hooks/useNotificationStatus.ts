import type { NotificationStatus } from "platform/Notifications"

import { useRuntime } from "./useRuntime"
import { useSystemSetting } from "./useSystemSetting"

type NotificationControls = {
  /** Undefined until the platform has answered. */
  status: NotificationStatus | undefined
  requestPermission: () => Promise<void>
}

export function useNotificationStatus(): NotificationControls {
  const { notifications } = useRuntime().platformServices
  const { value, refreshValue } = useSystemSetting(notifications.getStatus)

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission()
    refreshValue()
  }

  return { status: value, requestPermission }
}
