import { formatDate, formatDateWithWeekday } from "@matula/domain/format/dates"
import { getLastServiceDate } from "@matula/domain/orders/schedule"
import { Chip } from "components/controls/Chip"
import { MonthCalendar } from "components/sheets/MonthCalendar"
import { Sheet } from "components/sheets/Sheet"
import { useClock } from "hooks/useClock"
import { useDisclosure } from "hooks/useDisclosure"
import Calendar from "lucide-react-native/icons/calendar"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type DateButtonProps = {
  serviceDate: string
  onChange: (serviceDate: string) => void
}

export function DateButton({
  serviceDate,
  onChange,
}: DateButtonProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const sheet = useDisclosure()

  function selectDate(date: string): void {
    sheet.close()
    onChange(date)
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={formatDate(serviceDate)}
        accessibilityLabel={`${t("today.date")}: ${formatDate(serviceDate)}`}
        isSelected={serviceDate !== today}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet
          title={t("today.date")}
          subtitle={formatDateWithWeekday(serviceDate)}
          onClose={sheet.close}
        >
          <MonthCalendar
            period={{ startDate: serviceDate, endDate: serviceDate }}
            today={today}
            minDate={today}
            maxDate={getLastServiceDate(today)}
            onPressDate={selectDate}
          />
        </Sheet>
      )}
    </>
  )
}
