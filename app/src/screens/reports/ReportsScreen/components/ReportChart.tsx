import { mealLabels } from "@matula/domain/format/labels"
import { MEALS } from "@matula/domain/orders/enums"
import {
  chartUnitLabels,
  getChartUnit,
  listChartBars,
} from "@matula/domain/reports/chartBars"
import type { ChartMetric } from "@matula/domain/reports/chartLayout"
import type { DayTotals } from "@matula/domain/reports/schemas"
import { Chip } from "components/controls/Chip"
import { SectionTitle } from "components/display/SectionTitle"
import { Text } from "components/display/Text"
import { MealMark } from "components/reports/MealMark"
import { type ReactElement, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { BarDetails } from "./BarDetails"
import { ChartPlot } from "./ChartPlot"

const METRICS: ChartMetric[] = ["cost", "quantity"]

type ReportChartProps = {
  days: DayTotals[]
  metric: ChartMetric
  onChangeMetric: (metric: ChartMetric) => void
}

function ChartLegend(): ReactElement {
  const { t } = useTranslation()
  return (
    <View aria-hidden style={layout.wrappingRow}>
      {MEALS.map((meal) => (
        <View key={meal} style={styles.legendEntry}>
          <MealMark meal={meal} size={8} />
          <Text variant="small">{mealLabels[meal]}</Text>
        </View>
      ))}
      <Text variant="small" color="textSecondary" style={styles.hint}>
        {t("reports.chart.hint")}
      </Text>
    </View>
  )
}

export function ReportChart({
  days,
  metric,
  onChangeMetric,
}: ReportChartProps): ReactElement {
  const { t } = useTranslation()
  const bars = useMemo(() => listChartBars(days), [days])
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null)
  const selectedBar = selectedIndex === null ? undefined : bars[selectedIndex]
  const title = t(`reports.chart.titles.${metric}`, {
    unit: chartUnitLabels[getChartUnit(days.length)],
  })

  function moveSelection(offset: number): void {
    setSelectedIndex(
      ((selectedIndex ?? 0) + offset + bars.length) % bars.length
    )
  }

  const metricChoice = (
    <View
      role="radiogroup"
      aria-label={t("reports.chart.metric")}
      style={layout.row}
    >
      {METRICS.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`reports.chart.metricSymbols.${option}`)}
          accessibilityLabel={t(`reports.chart.metrics.${option}`)}
          isSelected={option === metric}
          onPress={() => onChangeMetric(option)}
        />
      ))}
    </View>
  )
  return (
    <View style={layout.tightStack}>
      <SectionTitle title={title} action={metricChoice} />
      <ChartPlot
        accessibilityLabel={title}
        bars={bars}
        metric={metric}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      {selectedBar ? (
        <BarDetails bar={selectedBar} onMove={moveSelection} />
      ) : (
        <ChartLegend />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  legendEntry: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  hint: { marginLeft: "auto" },
})
