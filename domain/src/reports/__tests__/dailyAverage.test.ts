import { expect, it } from "vitest"

import { calculateDailyAverageCents } from "../dailyAverage"

const days = [
  { serviceDate: "2027-01-07", totalCents: 30000 },
  { serviceDate: "2027-01-08", totalCents: 0 },
  { serviceDate: "2027-01-09", totalCents: 2000 },
  { serviceDate: "2027-01-10", totalCents: 0 },
]

it("counts the past days that have no orders", () => {
  expect(calculateDailyAverageCents(days, "2027-02-01")).toBe(8000)
})

it("leaves out the days after today, with their cost", () => {
  expect(calculateDailyAverageCents(days, "2027-01-08")).toBe(15000)
})

it("returns null for a period that starts after today", () => {
  expect(calculateDailyAverageCents(days, "2027-01-06")).toBeNull()
})
