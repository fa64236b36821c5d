import { formatNumber } from "../format/numbers"
import { type Meal, MEALS } from "../orders/enums"
import type { ChartBar } from "./chartBars"
import { sumNumbers } from "./totals"

export type ChartMetric = "cost" | "quantity"

export type ChartFrame = { width: number; height: number; fontSize: number }
type Segment = { meal: Meal; y: number; height: number }

/** The geometry that the screen and the PDF both draw, from the top left. */
export type ChartLayout = {
  /** The axis labels end at `labelRight`; the plot starts at `plotLeft`. */
  labelRight: number
  plotLeft: number
  plotBottom: number
  barWidth: number
  gridLines: { y: number; label: string }[]
  columns: {
    centerX: number
    segments: Segment[]
    /** Null where it would touch its neighbour. */
    label: string | null
    /** The label's centre, kept inside the frame. */
    labelX: number
  }[]
}

const MAX_GRID_INTERVALS = 4
const BAR_WIDTH_RATIO = 0.68
const MAX_BAR_WIDTH = 56
/** A small value must not look like zero. */
const MIN_SEGMENT_HEIGHT = 1
/** The width of a Montserrat digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.68

function getSegmentValue(
  bar: ChartBar,
  meal: Meal,
  metric: ChartMetric
): number {
  const { quantity, totalCents } = bar.byMeal[meal]
  return metric === "cost" ? totalCents / 100 : quantity
}

/** Returns 1, 2 or 5 times a power of ten, and at least 1. */
function chooseGridStep(maxValue: number): number {
  const minStep = Math.max(maxValue / MAX_GRID_INTERVALS, 1)
  const magnitude = 10 ** Math.floor(Math.log10(minStep))
  const factor = [1, 2, 5].find((factor) => factor * magnitude >= minStep)
  return (factor ?? 10) * magnitude
}

/** "500", "1,5 mil", "2 mi". Compact notation is unreliable in Hermes. */
function formatAxisValue(value: number): string {
  if (value >= 1_000_000) {
    return `${formatNumber(value / 1_000_000)} mi`
  }
  return value >= 1000
    ? `${formatNumber(value / 1000)} mil`
    : formatNumber(value)
}

function estimateMaxWidth(labels: string[], fontSize: number): number {
  const maxLength = Math.max(...labels.map((label) => label.length))
  return maxLength * fontSize * CHARACTER_WIDTH_RATIO
}

export function calculateChartLayout(
  bars: ChartBar[],
  metric: ChartMetric,
  { width, height, fontSize }: ChartFrame
): ChartLayout {
  const barValues = bars.map((bar) =>
    sumNumbers(MEALS.map((meal) => getSegmentValue(bar, meal, metric)))
  )
  const maxValue = Math.max(...barValues, 1)
  const gridStep = chooseGridStep(maxValue)
  const intervalCount = Math.ceil(maxValue / gridStep)
  const plotBottom = height - 2 * fontSize
  const heightPerUnit = (plotBottom - fontSize) / (intervalCount * gridStep)
  const gridLines = Array.from({ length: intervalCount + 1 }, (_, index) => ({
    y: plotBottom - index * gridStep * heightPerUnit,
    label: formatAxisValue(index * gridStep),
  }))

  const axisLabels = gridLines.map((gridLine) => gridLine.label)
  const labelRight = estimateMaxWidth(axisLabels, fontSize)
  const plotLeft = labelRight + fontSize / 2
  const columnWidth = (width - plotLeft) / bars.length
  const barLabels = bars.map((bar) => bar.label)
  const labelWidth = estimateMaxWidth(barLabels, fontSize)
  const labelInterval = Math.ceil((labelWidth + fontSize) / columnWidth)

  function stackSegments(bar: ChartBar): Segment[] {
    let y = plotBottom
    return MEALS.flatMap((meal) => {
      const value = getSegmentValue(bar, meal, metric)
      if (value === 0) {
        return []
      }
      const segmentHeight = Math.max(value * heightPerUnit, MIN_SEGMENT_HEIGHT)
      y -= segmentHeight
      return { meal, y, height: segmentHeight }
    })
  }

  return {
    labelRight,
    plotLeft,
    plotBottom,
    barWidth: Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH),
    gridLines,
    columns: bars.map((bar, index) => {
      const centerX = plotLeft + (index + 0.5) * columnWidth
      return {
        centerX,
        segments: stackSegments(bar),
        label: index % labelInterval === 0 ? bar.label : null,
        labelX: Math.min(centerX, width - labelWidth / 2),
      }
    }),
  }
}
