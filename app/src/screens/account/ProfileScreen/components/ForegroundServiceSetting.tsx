import { SelectionRow } from "components/lists/SelectionRow"
import { useRuntime } from "hooks/useRuntime"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { selectReceivesOrders } from "services/notifications/startForegroundServicePolicy"
import { setServicePaused } from "store/device/slice"
import { useAppDispatch, useAppSelector } from "store/hooks"

export function ForegroundServiceSetting(): ReactElement | null {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { foregroundService } = useRuntime().platformServices
  const receivesOrders = useAppSelector(selectReceivesOrders)
  const isPaused = useAppSelector((state) => state.device.isServicePaused)

  if (!foregroundService || !receivesOrders) {
    return null
  }
  return (
    <SelectionRow
      title={t("notifications.service.setting")}
      subtitle={
        isPaused
          ? t("notifications.service.paused")
          : t("notifications.service.running")
      }
      subtitleColor={isPaused ? "warning" : "textSecondary"}
      isChecked={!isPaused}
      onPress={() => dispatch(setServicePaused(!isPaused))}
    />
  )
}
