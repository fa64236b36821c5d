import { formatDateWithWeekday } from "@matula/domain/format/dates"
import type { Period } from "@matula/domain/time/calendar"
import { Touchable } from "components/controls/Touchable"
import { Text } from "components/display/Text"
import { createContext, type ReactElement, useContext } from "react"
import { StyleSheet, View } from "react-native"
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
  const isStart = dateString === period.startDate
  const isEnd = dateString === period.endDate
  const isBoundary = isStart || isEnd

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
        isStart && styles.periodStart,
        isEnd && styles.periodEnd,
        isDisabled && styles.disabled,
      ]}
    >
      {(isBoundary || dateString === today) && (
        <View style={[styles.outline, isBoundary && styles.boundary]} />
      )}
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
  periodStart: {
    borderTopLeftRadius: radii.control,
    borderBottomLeftRadius: radii.control,
  },
  periodEnd: {
    borderTopRightRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  outline: {
    position: "absolute",
    inset: 0,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radii.control,
  },
  boundary: { backgroundColor: colors.primary },
  disabled: { opacity: 0.3 },
})
