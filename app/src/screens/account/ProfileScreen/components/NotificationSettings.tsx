import { Icon } from "components/display/Icon"
import { ListRow } from "components/lists/ListRow"
import { useNotificationStatus } from "hooks/useNotificationStatus"
import { useRuntime } from "hooks/useRuntime"
import Bell from "lucide-react-native/icons/bell"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation()
  const { openSettings } = useRuntime().platformServices.notifications
  const { status, requestPermission } = useNotificationStatus()
  return (
    <ListRow
      title={t("notifications.title")}
      subtitle={status && t(`notifications.statuses.${status}`)}
      leading={<Icon icon={Bell} />}
      onPress={
        status === "undetermined"
          ? requestPermission
          : (openSettings ?? undefined)
      }
    />
  )
}
