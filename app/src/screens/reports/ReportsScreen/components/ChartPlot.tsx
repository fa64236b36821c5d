import { formatCount } from "@matula/domain/format/counts"
import { formatPeriod } from "@matula/domain/format/dates"
import { formatList } from "@matula/domain/format/formatList"
import { formatCurrency } from "@matula/domain/format/numbers"
import { MEALS } from "@matula/domain/orders/enums"
import type { ChartBar } from "@matula/domain/reports/chartBars"
import {
  calculateChartLayout,
  type ChartMetric,
} from "@matula/domain/reports/chartLayout"
import { Touchable } from "components/controls/Touchable"
import { type ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { typography } from "styles/typography"

import { ChartDrawing } from "./ChartDrawing"

const CHART_HEIGHT = 176
/** Used until the first layout event. */
const INITIAL_WIDTH = 328

type ChartPlotProps = {
  accessibilityLabel: string
  bars: ChartBar[]
  metric: ChartMetric
  selectedIndex: number | null
  onSelect: (index: number | null) => void
}

/** "08/01/2027: R$ 213,50, 7 cafés, 7 almoços e 0 jantares" */
function describeBar(bar: ChartBar): string {
  const counts = MEALS.map((meal) =>
    formatCount(bar.byMeal[meal].quantity, meal)
  )
  return `${formatPeriod(bar)}: ${formatList([formatCurrency(bar.totalCents), ...counts])}`
}

/** The drawing, under a labelled control for each bar: its text alternative. */
export function ChartPlot({
  accessibilityLabel,
  bars,
  metric,
  selectedIndex,
  onSelect,
}: ChartPlotProps): ReactElement {
  const [width, setWidth] = useState(INITIAL_WIDTH)
  const frame = {
    width,
    height: CHART_HEIGHT,
    fontSize: typography.small.fontSize,
  }
  const chart = calculateChartLayout(bars, metric, frame)

  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ChartDrawing frame={frame} chart={chart} selectedIndex={selectedIndex} />
      <View
        role="radiogroup"
        aria-label={accessibilityLabel}
        style={[styles.controls, { left: chart.plotLeft }]}
      >
        {bars.map((bar, index) => (
          <Touchable
            key={bar.startDate}
            role="radio"
            aria-label={describeBar(bar)}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(index === selectedIndex ? null : index)}
            style={layout.fill}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  controls: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
  },
})
