import { brandColors, mealColors } from "@matula/domain/brand"
import { mealLabels } from "@matula/domain/format/labels"
import { MEALS } from "@matula/domain/orders/enums"
import { listChartBars } from "@matula/domain/reports/chartBars"
import {
  calculateChartLayout,
  type ChartLayout,
} from "@matula/domain/reports/chartLayout"
import type { DayTotals } from "@matula/domain/reports/schemas"

import type { PdfDocument, PdfSection } from "../../pdf/layout"
import { createDrawing } from "../../pdf/sections"
import { drawText, textStyles } from "../../pdf/text"

const CHART_HEIGHT = 150
const LEGEND_HEIGHT = 14
const LEGEND_MARK_SIZE = 7
const LABEL_WIDTH = 56

const labelStyle = textStyles.caption

function drawGrid(
  document: PdfDocument,
  { gridLines, labelRight, plotLeft }: ChartLayout,
  width: number
): void {
  for (const { y, label } of gridLines) {
    document
      .moveTo(plotLeft, y)
      .lineTo(width, y)
      .lineWidth(0.6)
      .stroke(brandColors.divider)
    drawText(document, label, labelStyle, {
      left: labelRight - LABEL_WIDTH,
      top: y - 0.6 * labelStyle.size,
      width: LABEL_WIDTH,
      align: "right",
    })
  }
}

function drawBars(
  document: PdfDocument,
  { columns, barWidth, plotBottom }: ChartLayout
): void {
  for (const { centerX, segments, label, labelX } of columns) {
    for (const { meal, y, height } of segments) {
      document
        .rect(centerX - barWidth / 2, y, barWidth, height)
        .fill(mealColors[meal])
    }
    if (label) {
      drawText(document, label, labelStyle, {
        left: labelX - LABEL_WIDTH / 2,
        top: plotBottom + labelStyle.size / 2,
        width: LABEL_WIDTH,
        align: "center",
      })
    }
  }
}

function drawLegend(document: PdfDocument, { plotLeft }: ChartLayout): void {
  const top = CHART_HEIGHT + LEGEND_HEIGHT - LEGEND_MARK_SIZE
  for (const [index, meal] of MEALS.entries()) {
    const left = plotLeft + index * LABEL_WIDTH
    document
      .roundedRect(left, top, LEGEND_MARK_SIZE, LEGEND_MARK_SIZE, 2)
      .fill(mealColors[meal])
    drawText(document, mealLabels[meal], labelStyle, {
      left: left + LEGEND_MARK_SIZE + 4,
      top: top - 1,
      width: LABEL_WIDTH,
    })
  }
}

/** The screen's chart of cost, stacked by meal. */
export function createPdfChart(days: DayTotals[]): PdfSection {
  return createDrawing(CHART_HEIGHT + LEGEND_HEIGHT, (document, box) => {
    const layout = calculateChartLayout(listChartBars(days), "cost", {
      width: box.width,
      height: CHART_HEIGHT,
      fontSize: labelStyle.size,
    })
    document.save().translate(box.left, box.top)
    drawGrid(document, layout, box.width)
    drawBars(document, layout)
    drawLegend(document, layout)
    document.restore()
  })
}
