import { type Meal, MEALS, type OrderStatus } from "../orders/enums"
import { UNFINISHED_STATUSES } from "../orders/status"
import { addCalendarDays, countPeriodDays, type Period } from "../time/calendar"
import type { CostTotals } from "./schemas"

/** The statuses of the orders that add to a report's quantities and cost. */
export const COUNTED_STATUSES: OrderStatus[] = [
  ...UNFINISHED_STATUSES,
  "picked_up",
]

export function sumNumbers(numbers: number[]): number {
  return numbers.reduce((sum, number) => sum + number, 0)
}

export function countMeals({ byMeal }: CostTotals): number {
  return sumNumbers(MEALS.map((meal) => byMeal[meal].quantity))
}

/** Rounded to the cent; 0 when `count` is 0. */
export function calculateAverageCents(
  totalCents: number,
  count: number
): number {
  return count === 0 ? 0 : Math.round(totalCents / count)
}

export function sumCostTotals(rows: CostTotals[]): CostTotals {
  function sumMeal(meal: Meal): CostTotals["byMeal"][Meal] {
    return {
      quantity: sumNumbers(rows.map((row) => row.byMeal[meal].quantity)),
      totalCents: sumNumbers(rows.map((row) => row.byMeal[meal].totalCents)),
    }
  }

  return {
    orderCount: sumNumbers(rows.map((row) => row.orderCount)),
    totalCents: sumNumbers(rows.map((row) => row.totalCents)),
    byMeal: {
      coffee: sumMeal("coffee"),
      lunch: sumMeal("lunch"),
      dinner: sumMeal("dinner"),
    },
  }
}

/** The period of the same length that ends the day before `period` starts. */
export function getPreviousPeriod(period: Period): Period {
  return {
    startDate: addCalendarDays(period.startDate, -countPeriodDays(period)),
    endDate: addCalendarDays(period.startDate, -1),
  }
}
