import { addDays } from "date-fns/addDays"
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { getDaysInMonth } from "date-fns/getDaysInMonth"
import { lightFormat } from "date-fns/lightFormat"
import { parseISO } from "date-fns/parseISO"

/** Both dates are yyyy-MM-dd and inclusive. */
export type Period = { startDate: string; endDate: string }

export const PERIOD_PRESETS = [
  "today",
  "last7Days",
  "thisMonth",
  "lastMonth",
] as const

/** A preset follows the current date; a period is fixed. */
export type PeriodSelection = (typeof PERIOD_PRESETS)[number] | Period

export function addCalendarDays(date: string, dayCount: number): string {
  return lightFormat(addDays(parseISO(date), dayCount), "yyyy-MM-dd")
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`
}

/** The whole month that contains `date`. */
export function getMonthPeriod(date: string): Period {
  const startDate = getMonthStart(date)
  const dayCount = getDaysInMonth(parseISO(date))
  return { startDate, endDate: addCalendarDays(startDate, dayCount - 1) }
}

export function countPeriodDays({ startDate, endDate }: Period): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1
}

export function listPeriodDates(period: Period): string[] {
  return Array.from({ length: countPeriodDays(period) }, (_, index) =>
    addCalendarDays(period.startDate, index)
  )
}

export function resolvePeriod(
  selection: PeriodSelection,
  today: string
): Period {
  switch (selection) {
    case "today":
      return { startDate: today, endDate: today }
    case "last7Days":
      return { startDate: addCalendarDays(today, -6), endDate: today }
    case "thisMonth":
      return { startDate: getMonthStart(today), endDate: today }
    case "lastMonth": {
      const endDate = addCalendarDays(getMonthStart(today), -1)
      return { startDate: getMonthStart(endDate), endDate }
    }
    default:
      return selection
  }
}
