import { Notice } from "components/feedback/Notice"
import { useNotificationStatus } from "hooks/useNotificationStatus"
import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

/** Asks a supervisor for the notification permission when it first has a use. */
export function ReadyAlertNotice(): ReactElement | null {
  const { t } = useTranslation()
  const { status, requestPermission } = useNotificationStatus()
  if (status !== "undetermined") {
    return null
  }
  return (
    <Notice
      tone="info"
      icon={Bell}
      message={t("notifications.notices.readyAlert")}
      onPress={requestPermission}
    />
  )
}
