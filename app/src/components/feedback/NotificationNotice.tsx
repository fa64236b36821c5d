import { useNotificationStatus } from "hooks/useNotificationStatus"
import { useRuntime } from "hooks/useRuntime"
import Bell from "lucide-react-native/icons/bell"
import BellOff from "lucide-react-native/icons/bell-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { ForegroundServiceNotice } from "./ForegroundServiceNotice"
import { Notice } from "./Notice"

/** Says why notifications will not arrive, and leads to the fix. */
export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { notifications, foregroundService } = useRuntime().platformServices
  const { status, requestPermission } = useNotificationStatus()

  switch (status) {
    case "undetermined":
      return (
        <Notice
          tone="info"
          icon={Bell}
          message={t("notifications.notices.undetermined")}
          onPress={requestPermission}
        />
      )
    case "denied":
      return (
        <Notice
          icon={BellOff}
          message={t("notifications.notices.denied")}
          onPress={notifications.openSettings ?? undefined}
        />
      )
    case "unsupported":
      return (
        <Notice
          tone="info"
          icon={Bell}
          message={t("notifications.notices.unsupported")}
        />
      )
    case "granted":
      return (
        foregroundService && (
          <ForegroundServiceNotice service={foregroundService} />
        )
      )
    default:
      return null
  }
}
