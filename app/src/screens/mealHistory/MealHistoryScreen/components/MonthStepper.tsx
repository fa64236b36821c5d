import { formatMonthName, formatPeriod } from "@matula/domain/format/dates"
import {
  addCalendarDays,
  getMonthPeriod,
  type Period,
  resolvePeriod,
} from "@matula/domain/time/calendar"
import { Chip } from "components/controls/Chip"
import { IconButton } from "components/controls/IconButton"
import { PeriodSheet } from "components/sheets/PeriodSheet"
import { useClock } from "hooks/useClock"
import { useDisclosure } from "hooks/useDisclosure"
import capitalize from "lodash/capitalize"
import isEqual from "lodash/isEqual"
import Calendar from "lucide-react-native/icons/calendar"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { styles } from "../styles"

type MonthStepperProps = { period: Period; onChange: (period: Period) => void }

/** The arrows move by whole months; the label opens the range calendar. */
export function MonthStepper({
  period,
  onChange,
}: MonthStepperProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const sheet = useDisclosure()
  const month = getMonthPeriod(period.endDate)
  const label = isEqual(period, month)
    ? t("common.calendar.month", {
        month: capitalize(formatMonthName(month.startDate)),
        year: month.startDate.slice(0, 4),
      })
    : formatPeriod(period)

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t("common.calendar.previousMonth")}
        onPress={() =>
          onChange(getMonthPeriod(addCalendarDays(month.startDate, -1)))
        }
      />
      <Chip
        isSelected
        icon={Calendar}
        label={label}
        accessibilityLabel={`${t("common.period.title")}: ${label}`}
        onPress={sheet.open}
        style={styles.periodChip}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t("common.calendar.nextMonth")}
        onPress={() =>
          onChange(getMonthPeriod(addCalendarDays(month.endDate, 1)))
        }
      />
      {sheet.isOpen && (
        <PeriodSheet
          selection={period}
          onChange={(selection) => onChange(resolvePeriod(selection, today))}
          onClose={sheet.close}
        />
      )}
    </View>
  )
}
