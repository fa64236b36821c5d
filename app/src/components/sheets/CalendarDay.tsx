import { formatDateWithWeekday } from "@matula/domain/format/dates"
import type { Period } from "@matula/domain/time/calendar"
import { Touchable } from "components/controls/Touchable"
import { Text } from "components/display/Text"
import { createContext, type ReactElement, useContext } from "react"
import { StyleSheet } from "react-native"
import type { DateData } from "react-native-calendars"
import { colors, radii, sizes } from "styles/tokens"

export const DAY_HEIGHT = sizes.touchTarget

export type CalendarSelection = {
  period: Period
  today: string
  minDate?: string
  maxDate?: string
  onPressDate: (date: string) => void
}

export const CalendarSelectionContext = createContext<CalendarSelection | null>(
  null
)

export function CalendarDay({
  date,
}: {
  date?: DateData
}): ReactElement | null {
  const selection = useContext(CalendarSelectionContext)
  if (!selection || !date) {
    return null
  }

  const { dateString } = date
  const {
    period,
    today,
    minDate = dateString,
    maxDate = dateString,
  } = selection
  const isDisabled = dateString < minDate || dateString > maxDate
  const isInPeriod =
    dateString >= period.startDate && dateString <= period.endDate
  const isBoundary =
    dateString === period.startDate || dateString === period.endDate

  return (
    <Touchable
      role="checkbox"
      aria-label={formatDateWithWeekday(dateString)}
      aria-checked={isInPeriod}
      disabled={isDisabled}
      onPress={() => selection.onPressDate(dateString)}
      style={[
        styles.day,
        isInPeriod && styles.inPeriod,
        dateString === today && styles.today,
        isBoundary && styles.boundary,
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant={isBoundary ? "bodyStrong" : "body"}
        color={isBoundary ? "onPrimary" : "text"}
      >
        {date.day}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  day: {
    width: "100%",
    height: DAY_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  inPeriod: { backgroundColor: colors.primaryTint },
  today: {
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  boundary: { backgroundColor: colors.primary, borderRadius: radii.control },
  disabled: { opacity: 0.3 },
})
