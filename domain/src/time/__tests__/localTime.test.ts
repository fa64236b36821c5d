import { expect, it } from "vitest"

import { countMinutesBetween, toLocalDateTime } from "../localTime"

it.each([
  ["2027-01-09T00:30:00Z", "2027-01-08", "21:30"],
  ["2027-01-09T03:00:00Z", "2027-01-09", "00:00"],
])("reads %s as %s %s in São Paulo", (instant, date, time) => {
  expect(toLocalDateTime(new Date(instant))).toEqual({ date, time })
})

it("counts minutes across midnight", () => {
  const start = { date: "2027-01-08", time: "23:50" }
  const end = { date: "2027-01-09", time: "00:15" }

  expect(countMinutesBetween(start, end)).toBe(25)
})
