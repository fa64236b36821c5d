import { formatCount } from "@matula/domain/format/counts"
import {
  formatDateWithWeekday,
  formatPeriod,
} from "@matula/domain/format/dates"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { ChartBar } from "@matula/domain/reports/chartBars"
import { countMeals } from "@matula/domain/reports/totals"
import { IconButton } from "components/controls/IconButton"
import { TextButton } from "components/controls/TextButton"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import { useOpenReportOrders } from "components/reports/useOpenReportOrders"
import upperFirst from "lodash/upperFirst"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { MealAmounts } from "../../components/MealAmounts"

type BarDetailsProps = {
  bar: ChartBar
  /** Selects a neighbour: a month's bars are narrower than a finger. */
  onMove: (offset: number) => void
}

export function BarDetails({ bar, onMove }: BarDetailsProps): ReactElement {
  const { t } = useTranslation()
  const openOrders = useOpenReportOrders()
  const { startDate, endDate } = bar

  return (
    <Card variant="outlined" style={styles.card}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("reports.chart.previousBar")}
          onPress={() => onMove(-1)}
        />
        <View accessible aria-live="polite" style={layout.fill}>
          <Caption align="center">
            {startDate === endDate
              ? upperFirst(formatDateWithWeekday(startDate))
              : formatPeriod(bar)}
          </Caption>
          <Text variant="heading" align="center">
            {formatCurrency(bar.totalCents)}
          </Text>
        </View>
        <IconButton
          icon={ChevronRight}
          accessibilityLabel={t("reports.chart.nextBar")}
          onPress={() => onMove(1)}
        />
      </View>
      <MealAmounts byMeal={bar.byMeal} />
      <View style={layout.row}>
        <Caption style={layout.fill}>
          {formatCount(countMeals(bar), "meal")}
        </Caption>
        <TextButton
          label={formatCount(bar.orderCount, "order")}
          trailingIcon={ChevronRight}
          isDisabled={bar.orderCount === 0}
          onPress={() => openOrders(t("orders.title"), { startDate, endDate })}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.md,
  },
})
