import { formatCurrency, formatLiters, formatNumber } from "../format/numbers"
import { calculateDailyAverageCents, hasFutureDays } from "./dailyAverage"
import type { Report } from "./schemas"
import { calculateAverageCents, countMeals } from "./totals"

type ReportFigure = { label: string; value: string }

function createDailyAverageFigure(
  { byDay }: Report,
  today: string
): ReportFigure {
  const averageCents = calculateDailyAverageCents(byDay, today)
  return {
    label: hasFutureDays(byDay, today) ? "Média/dia até hoje" : "Média/dia",
    value: averageCents === null ? "—" : formatCurrency(averageCents),
  }
}

export function listReportFigures(
  report: Report,
  today: string
): ReportFigure[] {
  const mealCount = countMeals(report)
  const mealAverageCents = calculateAverageCents(report.totalCents, mealCount)
  return [
    { label: "Refeições", value: formatNumber(mealCount) },
    { label: "Média/refeição", value: formatCurrency(mealAverageCents) },
    createDailyAverageFigure(report, today),
    { label: "Gelo", value: formatLiters(report.iceLiters) },
    { label: "Garrafões", value: formatNumber(report.iceBottles) },
  ]
}
