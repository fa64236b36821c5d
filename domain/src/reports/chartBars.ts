import { getISODay } from "date-fns/getISODay"
import { parseISO } from "date-fns/parseISO"

import { formatDate, formatMonthName } from "../format/dates"
import { getMonthStart, type Period } from "../time/calendar"
import type { CostTotals, DayTotals } from "./schemas"
import { sumCostTotals } from "./totals"

const MAX_DAILY_CHART_DAYS = 31
const MAX_WEEKLY_CHART_DAYS = 124

type ChartUnit = "day" | "week" | "month"

/** Its period is clipped to the report's, so a first or last bar may be partial. */
export type ChartBar = Period & CostTotals & { label: string }

export const chartUnitLabels: Record<ChartUnit, string> = {
  day: "dia",
  week: "semana",
  month: "mês",
}

export function getChartUnit(dayCount: number): ChartUnit {
  if (dayCount <= MAX_DAILY_CHART_DAYS) {
    return "day"
  }
  return dayCount <= MAX_WEEKLY_CHART_DAYS ? "week" : "month"
}

function isFirstDayOfUnit(date: string, unit: ChartUnit): boolean {
  switch (unit) {
    case "day":
      return true
    case "week":
      return getISODay(parseISO(date)) === 1
    case "month":
      return date === getMonthStart(date)
  }
}

function formatBarLabel(startDate: string, unit: ChartUnit): string {
  switch (unit) {
    case "day":
      return formatDate(startDate).slice(0, "dd".length)
    case "week":
      return formatDate(startDate).slice(0, "dd/MM".length)
    case "month":
      return formatMonthName(startDate).slice(0, "MMM".length)
  }
}

/** One bar for each day, each week from Monday, or each calendar month. */
export function listChartBars(days: DayTotals[]): ChartBar[] {
  const unit = getChartUnit(days.length)
  const bars: ChartBar[] = []
  for (const day of days) {
    const date = day.serviceDate
    const bar = bars.at(-1)
    if (bar && !isFirstDayOfUnit(date, unit)) {
      Object.assign(bar, sumCostTotals([bar, day]), { endDate: date })
    } else {
      bars.push({
        ...sumCostTotals([day]),
        startDate: date,
        endDate: date,
        label: formatBarLabel(date, unit),
      })
    }
  }
  return bars
}
