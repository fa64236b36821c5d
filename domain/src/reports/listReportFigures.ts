import { formatCurrency, formatLiters, formatNumber } from "../format/numbers"
import type { Report } from "./schemas"
import { calculateAverageCents, countMeals } from "./totals"

/** The average per day is over every day of the period, with or without orders. */
export function listReportFigures(
  report: Report
): { label: string; value: string }[] {
  const mealCount = countMeals(report)

  function formatAverage(count: number): string {
    return formatCurrency(calculateAverageCents(report.totalCents, count))
  }

  return [
    { label: "Refeições", value: formatNumber(mealCount) },
    { label: "Média/refeição", value: formatAverage(mealCount) },
    { label: "Média/dia", value: formatAverage(report.byDay.length) },
    { label: "Gelo", value: formatLiters(report.iceLiters) },
    { label: "Garrafões", value: formatNumber(report.iceBottles) },
  ]
}
