import { formatDate, formatMonthName } from "@matula/domain/format/dates"
import { getMonthPeriod, type Period } from "@matula/domain/time/calendar"
import { Button } from "components/controls/Button"
import { EmptyState } from "components/feedback/EmptyState"
import Utensils from "lucide-react-native/icons/utensils"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type EmptyPeriodProps = {
  lastServiceDate: string | null
  onChangePeriod: (period: Period) => void
}

export function EmptyPeriod({
  lastServiceDate,
  onChangePeriod,
}: EmptyPeriodProps): ReactElement {
  const { t } = useTranslation()
  if (lastServiceDate === null) {
    return (
      <EmptyState
        icon={Utensils}
        title={t("mealHistory.empty.title")}
        message={t("mealHistory.empty.message")}
      />
    )
  }
  return (
    <EmptyState
      icon={Utensils}
      title={t("mealHistory.empty.periodTitle")}
      message={t("mealHistory.empty.lastOrder", {
        date: formatDate(lastServiceDate),
      })}
    >
      <Button
        variant="secondary"
        label={t("mealHistory.empty.showMonth", {
          month: formatMonthName(lastServiceDate),
        })}
        onPress={() => onChangePeriod(getMonthPeriod(lastServiceDate))}
      />
    </EmptyState>
  )
}
