import { mealColors } from "@matula/domain/brand"
import type {
  ChartFrame,
  ChartLayout,
} from "@matula/domain/reports/chartLayout"
import type { ReactElement } from "react"
import Svg, { G, Line, Rect, Text } from "react-native-svg"
import { colors } from "styles/tokens"
import { fonts } from "styles/typography"

const UNSELECTED_OPACITY = 0.35
/** The outline that separates segments would cover a shorter one. */
const MIN_OUTLINED_HEIGHT = 3

type ChartDrawingProps = {
  frame: ChartFrame
  chart: ChartLayout
  selectedIndex: number | null
}

export function ChartDrawing({
  frame: { width, height, fontSize },
  chart,
  selectedIndex,
}: ChartDrawingProps): ReactElement {
  const labelProps = {
    fontSize,
    fontFamily: fonts.medium,
    fill: colors.textSecondary,
  }
  return (
    <Svg width={width} height={height} aria-hidden>
      {chart.gridLines.map(({ y, label }) => (
        <G key={label}>
          <Line
            x1={chart.plotLeft}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.divider}
          />
          <Text
            x={chart.labelRight}
            y={y + fontSize / 3}
            textAnchor="end"
            {...labelProps}
          >
            {label}
          </Text>
        </G>
      ))}
      {chart.columns.map(({ centerX, segments, label, labelX }, index) => (
        <G key={index}>
          {segments.map((segment) => (
            <Rect
              key={segment.meal}
              x={centerX - chart.barWidth / 2}
              y={segment.y}
              width={chart.barWidth}
              height={segment.height}
              rx={Math.min(chart.barWidth / 6, 3)}
              fill={mealColors[segment.meal]}
              fillOpacity={
                selectedIndex === null || selectedIndex === index
                  ? 1
                  : UNSELECTED_OPACITY
              }
              stroke={colors.background}
              strokeWidth={segment.height < MIN_OUTLINED_HEIGHT ? 0 : 1}
            />
          ))}
          {label !== null && (
            <Text
              x={labelX}
              y={height - fontSize / 2}
              textAnchor="middle"
              {...labelProps}
            >
              {label}
            </Text>
          )}
        </G>
      ))}
    </Svg>
  )
}
