import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import { chartUnitLabels, getChartUnit } from "@matula/domain/reports/chartBars"
import { describeCostChange } from "@matula/domain/reports/costChange"
import { listReportFigures } from "@matula/domain/reports/listReportFigures"
import type { PeriodTotals, Report } from "@matula/domain/reports/schemas"
import { getPickupLabel } from "@matula/domain/reports/statement"

import type { PdfSection } from "../../pdf/layout"
import { createCaption, createFigures, createHeading } from "../../pdf/sections"
import { textStyles } from "../../pdf/text"
import { createPdfChart } from "./createPdfChart"
import { createPdfTable } from "./createPdfTable"
import { createCompanyTable, createMealTable } from "./reportTables"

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

/** What precedes the table by day: figures, the chart and the short tables. */
export async function createOverview(
  report: Report,
  today: string
): Promise<PdfSection[]> {
  const unitLabel = chartUnitLabels[getChartUnit(report.byDay.length)]
  const companySections =
    report.byCompany.length > 1
      ? [
          createHeading("Por empresa"),
          await createPdfTable(createCompanyTable(report)),
        ]
      : []
  return [
    createCostFigures(report),
    createFigures(listReportFigures(report, today), textStyles.heading),
    createCaption(
      `${describeCostChange(report, today)}. Período anterior: ${formatCurrency(report.previousTotalCents)}. Cancelados: ${formatCount(report.cancelledOrderCount, "order")}.`
    ),
    createHeading(`Custo por ${unitLabel} (R$)`),
    createPdfChart(report.byDay),
    createHeading("Por refeição"),
    await createPdfTable(createMealTable(report)),
    ...companySections,
    createHeading("Por dia"),
  ]
}
