import { expect, it } from "vitest"

import { listPeriodDates, resolvePeriod } from "../calendar"

it.each([
  ["today", "2027-01-03", "2027-01-03"],
  ["last7Days", "2026-12-28", "2027-01-03"],
  ["thisMonth", "2027-01-01", "2027-01-03"],
  ["lastMonth", "2026-12-01", "2026-12-31"],
] as const)("resolves %s on 2027-01-03", (preset, startDate, endDate) => {
  expect(resolvePeriod(preset, "2027-01-03")).toEqual({ startDate, endDate })
})

it("lists both ends of a period and its leap day", () => {
  const period = { startDate: "2028-02-28", endDate: "2028-03-01" }

  expect(listPeriodDates(period)).toEqual([
    "2028-02-28",
    "2028-02-29",
    "2028-03-01",
  ])
})
