import { formatCount } from "@matula/domain/format/counts"
import {
  formatCurrency,
  formatLiters,
  formatNumber,
} from "@matula/domain/format/numbers"
import { chartUnitLabels, getChartUnit } from "@matula/domain/reports/chartBars"
import { describeCostChange } from "@matula/domain/reports/describeCostChange"
import type { PeriodTotals, Report } from "@matula/domain/reports/schemas"
import { getPickupLabel } from "@matula/domain/reports/statement"
import {
  calculateAverageCents,
  countMeals,
} from "@matula/domain/reports/totals"

import type { PdfSection } from "../../pdf/layout"
import { createCaption, createFigures, createHeading } from "../../pdf/sections"
import { createPdfChart } from "./createPdfChart"
import { createPdfTable } from "./createPdfTable"
import { createMealTable } from "./reportTables"

export function createCostFigures(totals: PeriodTotals): PdfSection {
  const parts = [
    { label: "Custo total", ...totals },
    { label: getPickupLabel(true), ...totals.pickedUp },
    { label: getPickupLabel(false), ...totals.notPickedUp },
  ]
  return createFigures(
    parts.map(({ label, orderCount, totalCents }) => ({
      label: `${label} · ${formatCount(orderCount, "order")}`,
      value: formatCurrency(totalCents),
    }))
  )
}

function createConsumptionFigures(report: Report): PdfSection {
  const mealCount = countMeals(report)

  function formatAverage(count: number): string {
    return formatCurrency(calculateAverageCents(report.totalCents, count))
  }

  return createFigures([
    { label: "Refeições", value: formatNumber(mealCount) },
    { label: "Média por refeição", value: formatAverage(mealCount) },
    { label: "Média por dia", value: formatAverage(report.byDay.length) },
    {
      label: `Gelo · ${formatCount(report.iceBottles, "bottle")}`,
      value: formatLiters(report.iceLiters),
    },
  ])
}

/** What precedes the table by day: figures, the chart and the table by meal. */
export async function createOverview(report: Report): Promise<PdfSection[]> {
  const unitLabel = chartUnitLabels[getChartUnit(report.byDay.length)]
  return [
    createCostFigures(report),
    createConsumptionFigures(report),
    createCaption(
      `${describeCostChange(report)}. Cancelados: ${formatCount(report.cancelledOrderCount, "order")}.`
    ),
    createHeading(`Custo por ${unitLabel} (R$)`),
    createPdfChart(report.byDay),
    createHeading("Por refeição"),
    await createPdfTable(createMealTable(report)),
    createHeading("Por dia"),
  ]
}
