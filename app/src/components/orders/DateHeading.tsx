import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { addCalendarDays } from "@matula/domain/time/calendar"
import { Text } from "components/display/Text"
import { useClock } from "hooks/useClock"
import upperFirst from "lodash/upperFirst"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

/** A full-width band above the orders of one date. */
export function DateHeading({ date }: { date: string }): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const relativeLabels = {
    [addCalendarDays(today, -1)]: t("orders.yesterday"),
    [today]: t("orders.today"),
    [addCalendarDays(today, 1)]: t("orders.tomorrow"),
  }
  return (
    <Text role="heading" variant="captionStrong" style={styles.heading}>
      {upperFirst(
        joinDetails(relativeLabels[date], formatDateWithWeekday(date))
      )}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
})
