import type { NotificationStatus } from "platform/Notifications"
import { useCallback, useEffect, useState } from "react"
import { AppState } from "react-native"

import { useRuntime } from "./useRuntime"

type NotificationControls = {
  /** Undefined until the platform has answered. */
  status: NotificationStatus | undefined
  requestPermission: () => Promise<void>
}

export function useNotificationStatus(): NotificationControls {
  const { notifications } = useRuntime().platformServices
  const [status, setStatus] = useState<NotificationStatus>()

  const refreshStatus = useCallback(() => {
    void notifications.getStatus().then(setStatus)
  }, [notifications])

  // The user may return from the system settings with another choice.
  useEffect(() => {
    refreshStatus()
    const subscription = AppState.addEventListener("change", refreshStatus)
    return () => subscription.remove()
  }, [refreshStatus])

  async function requestPermission(): Promise<void> {
    await notifications.requestPermission()
    refreshStatus()
  }

  return { status, requestPermission }
}
