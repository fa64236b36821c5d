import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import { chartUnitLabels, getChartUnit } from "@matula/domain/reports/chartBars"
import { describeCostChange } from "@matula/domain/reports/describeCostChange"
import { listReportFigures } from "@matula/domain/reports/listReportFigures"
import type { PeriodTotals, Report } from "@matula/domain/reports/schemas"
import { getPickupLabel } from "@matula/domain/reports/statement"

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

/** What precedes the table by day: figures, the chart and the table by meal. */
export async function createOverview(report: Report): Promise<PdfSection[]> {
  const unitLabel = chartUnitLabels[getChartUnit(report.byDay.length)]
  return [
    createCostFigures(report),
    createFigures(listReportFigures(report)),
    createCaption(
      `${describeCostChange(report)} (${formatCurrency(report.previousTotalCents)}). Cancelados: ${formatCount(report.cancelledOrderCount, "order")}.`
    ),
    createHeading(`Custo por ${unitLabel} (R$)`),
    createPdfChart(report.byDay),
    createHeading("Por refeição"),
    await createPdfTable(createMealTable(report)),
    createHeading("Por dia"),
  ]
}
