import { expect, it } from "vitest"

import { listPeriodDates } from "../../time/calendar"
import { listChartBars } from "../chartBars"
import { calculateChartLayout } from "../chartLayout"

const PHONE_FRAME = { width: 328, height: 180, fontSize: 11 }

/** Each day has 10 coffees for R$ 85,00 and 10 lunches for `lunchCents`. */
function buildBars(startDate: string, endDate: string, lunchCents = 22000) {
  return listChartBars(
    listPeriodDates({ startDate, endDate }).map((serviceDate) => ({
      serviceDate,
      orderCount: 1,
      totalCents: 8500 + lunchCents,
      iceLiters: 0,
      iceBottles: 0,
      byMeal: {
        coffee: { quantity: 10, totalCents: 8500 },
        lunch: { quantity: 10, totalCents: lunchCents },
        dinner: { quantity: 0, totalCents: 0 },
      },
    }))
  )
}

it.each([
  ["2027-01-01", 1],
  ["2027-01-31", 31],
  ["2027-02-01", 6],
  ["2028-01-01", 13],
])("draws 2027-01-01 to %s as %i bars", (endDate, expectedCount) => {
  expect(buildBars("2027-01-01", endDate)).toHaveLength(expectedCount)
})

it("starts weeks on Monday and clips the first to the period", () => {
  expect(buildBars("2027-01-01", "2027-02-28").slice(0, 2)).toMatchObject([
    { label: "01/01", endDate: "2027-01-03", totalCents: 91500 },
    { label: "04/01", endDate: "2027-01-10", totalCents: 213500 },
  ])
})

it.each([
  [22000, ["0", "100", "200", "300", "400"]],
  [130000, ["0", "500", "1 mil", "1,5 mil"]],
  [250_000_000, ["0", "1 mi", "2 mi", "3 mi"]],
])("labels the axis for lunches of %i cents", (lunchCents, expectedLabels) => {
  const bars = buildBars("2027-01-01", "2027-01-01", lunchCents)

  const { gridLines } = calculateChartLayout(bars, "cost", PHONE_FRAME)

  expect(gridLines.map(({ label }) => label)).toEqual(expectedLabels)
})

it("stacks the meals that have a quantity", () => {
  const bars = buildBars("2027-01-01", "2027-01-01")

  const { columns } = calculateChartLayout(bars, "quantity", PHONE_FRAME)

  expect(columns[0]?.segments).toEqual([
    { meal: "coffee", y: 84.5, height: 73.5 },
    { meal: "lunch", y: 11, height: 73.5 },
  ])
})

it("labels every third day of a month on a phone", () => {
  const bars = buildBars("2027-01-01", "2027-01-31")

  const { columns } = calculateChartLayout(bars, "cost", PHONE_FRAME)

  expect(columns.flatMap(({ label }) => label ?? []).join(" ")).toBe(
    "01 04 07 10 13 16 19 22 25 28 31"
  )
})

it("keeps a small cost visible beside a large one", () => {
  const bars = buildBars("2027-01-01", "2027-01-01", 250_000_000)

  const { columns } = calculateChartLayout(bars, "cost", PHONE_FRAME)

  expect(columns[0]?.segments[0]).toMatchObject({ meal: "coffee", height: 1 })
})
