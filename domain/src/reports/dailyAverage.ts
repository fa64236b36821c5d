import type { DayTotals } from "./schemas"
import { calculateAverageCents, sumNumbers } from "./totals"

export type DayCost = Pick<DayTotals, "serviceDate" | "totalCents">

export function hasFutureDays(days: DayCost[], today: string): boolean {
  return days.some((day) => day.serviceDate > today)
}

/**
 * The average over the days through `today`, with or without orders; null when
 * every day is later. A later day's orders are not all placed yet.
 */
export function calculateDailyAverageCents(
  days: DayCost[],
  today: string
): number | null {
  const elapsedDays = days.filter((day) => day.serviceDate <= today)
  if (elapsedDays.length === 0) {
    return null
  }
  const totalCents = sumNumbers(elapsedDays.map((day) => day.totalCents))
  return calculateAverageCents(totalCents, elapsedDays.length)
}
