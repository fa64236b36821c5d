import { formatMonthName, WEEKDAY_NAMES } from "@matula/domain/format/dates"
import { addCalendarDays, getMonthStart } from "@matula/domain/time/calendar"
import { IconButton } from "components/controls/IconButton"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import capitalize from "lodash/capitalize"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { Calendar } from "react-native-calendars"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import {
  CalendarDay,
  type CalendarSelection,
  CalendarSelectionContext,
  DAY_HEIGHT,
} from "./CalendarDay"

/** The library's header is replaced: its arrows are hidden from screen readers. */
function HiddenHeader(): null {
  return null
}

export function MonthCalendar(selection: CalendarSelection): ReactElement {
  const { t } = useTranslation()
  const [monthStart, setMonthStart] = useState(
    getMonthStart(selection.period.endDate)
  )
  const previousMonthEnd = addCalendarDays(monthStart, -1)
  const nextMonthStart = getMonthStart(addCalendarDays(monthStart, 31))
  const { minDate = previousMonthEnd, maxDate = nextMonthStart } = selection

  return (
    <View>
      <View style={layout.row}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("common.calendar.previousMonth")}
          isDisabled={previousMonthEnd < minDate}
          onPress={() => setMonthStart(getMonthStart(previousMonthEnd))}
        />
        <Text
          variant="bodyStrong"
          align="center"
          aria-live="polite"
          style={layout.fill}
        >
          {t("common.calendar.month", {
            month: capitalize(formatMonthName(monthStart)),
            year: monthStart.slice(0, 4),
          })}
        </Text>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t("common.calendar.nextMonth")}
          isDisabled={nextMonthStart > maxDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_NAMES.map((name) => (
          <Caption key={name} align="center" style={layout.fill}>
            {name.slice(0, 3)}
          </Caption>
        ))}
      </View>
      <CalendarSelectionContext value={selection}>
        <Calendar
          initialDate={monthStart}
          hideExtraDays
          customHeader={HiddenHeader}
          dayComponent={CalendarDay}
          theme={{ weekVerticalMargin: 0 }}
          style={styles.calendar}
        />
      </CalendarSelectionContext>
    </View>
  )
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: "row", paddingBottom: spacing.xs },
  // Six weeks high, so that the sheet keeps its size from month to month.
  calendar: { height: 6 * DAY_HEIGHT, paddingLeft: 0, paddingRight: 0 },
})
