import { BatterySheet } from "components/sheets/BatterySheet"
import { useDisclosure } from "hooks/useDisclosure"
import { useSystemSetting } from "hooks/useSystemSetting"
import BatteryWarning from "lucide-react-native/icons/battery-warning"
import CirclePause from "lucide-react-native/icons/circle-pause"
import type { ForegroundService } from "platform/ForegroundService"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { setServicePaused } from "store/device/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"

import { Notice } from "./Notice"

/** Says why orders may not arrive with the screen off, and leads to the fix. */
export function ForegroundServiceNotice({
  service,
}: {
  service: ForegroundService
}): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const isPaused = useAppSelector((state) => state.device.isServicePaused)
  const isBatteryOptimized = useSystemSetting(service.isBatteryOptimized).value
  const sheet = useDisclosure()

  if (isPaused) {
    return (
      <Notice
        icon={CirclePause}
        message={t("notifications.notices.paused")}
        onPress={() => dispatch(setServicePaused(false))}
      />
    )
  }
  if (!isBatteryOptimized) {
    return null
  }
  return (
    <>
      <Notice
        icon={BatteryWarning}
        message={t("notifications.notices.batteryOptimized")}
        onPress={sheet.open}
      />
      {sheet.isOpen && <BatterySheet service={service} onClose={sheet.close} />}
    </>
  )
}
