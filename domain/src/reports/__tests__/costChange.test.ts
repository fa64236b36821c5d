import { expect, it } from "vitest"

import { addCalendarDays } from "../../time/calendar"
import { describeCostChange } from "../costChange"

/** The period starts on 2027-01-01, which has its whole cost. */
function buildComparison(
  totalCents: number,
  previousTotalCents: number,
  dayCount: number
) {
  const byDay = Array.from({ length: dayCount }, (_, index) => ({
    serviceDate: addCalendarDays("2027-01-01", index),
    totalCents: index === 0 ? totalCents : 0,
  }))
  return { totalCents, previousTotalCents, byDay }
}

it.each([
  [11250, 10000, 7, "12,5% a mais que nos 7 dias anteriores"],
  [5000, 10000, 1, "50% a menos que no dia anterior"],
  [10001, 10000, 7, "Mesmo nível que nos 7 dias anteriores"],
  [5000, 0, 7, "Sem custo nos 7 dias anteriores"],
])(
  "describes %i cents after %i in %i days",
  (totalCents, previousTotalCents, dayCount, expectedText) => {
    const comparison = buildComparison(totalCents, previousTotalCents, dayCount)

    expect(describeCostChange(comparison, "2027-01-07")).toBe(expectedText)
  }
)

it("compares daily averages when the period ends after today", () => {
  const comparison = buildComparison(2200, 7000, 7)

  expect(describeCostChange(comparison, "2027-01-02")).toBe(
    "10% a mais por dia que nos 7 dias anteriores"
  )
})

it("does not compare a period that starts after today", () => {
  const comparison = buildComparison(2200, 7000, 7)

  expect(describeCostChange(comparison, "2026-12-31")).toBe(
    "O período ainda não começou"
  )
})
