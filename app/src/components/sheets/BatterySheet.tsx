import { Button } from "components/controls/Button"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import type { ForegroundService } from "platform/ForegroundService"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "./Sheet"

type BatterySheetProps = { service: ForegroundService; onClose: () => void }

/** The system screen lists only exempt apps at first, so it needs directions. */
export function BatterySheet({
  service,
  onClose,
}: BatterySheetProps): ReactElement {
  const { t } = useTranslation()

  function openSettings(): Promise<void> {
    onClose()
    return service.openBatterySettings()
  }

  return (
    <Sheet
      title={t("notifications.battery.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("notifications.battery.openSettings")}
          onPress={openSettings}
        />
      }
    >
      <Text color="textSecondary">{t("notifications.battery.message")}</Text>
      <Card>
        <Text>{t("notifications.battery.listStep")}</Text>
        <Text>{t("notifications.battery.appStep")}</Text>
        <Text>{t("notifications.battery.optionStep")}</Text>
      </Card>
      <Caption>{t("notifications.battery.hint")}</Caption>
    </Sheet>
  )
}
