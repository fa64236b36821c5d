import { expect, it } from "vitest"

import { formatCount } from "../counts"
import { formatDateTime, formatDateWithWeekday } from "../dates"
import { formatCurrency, formatLiters } from "../numbers"

it.each([
  [0, "R$ 0,00"],
  [850, "R$ 8,50"],
  [123456, "R$ 1.234,56"],
])("formats %i cents as %s", (cents, expectedText) => {
  expect(formatCurrency(cents)).toBe(expectedText)
})

it.each([
  [10.5, "10,5 L"],
  [55, "55 L"],
])("formats %d liters as %s", (liters, expectedText) => {
  expect(formatLiters(liters)).toBe(expectedText)
})

it.each([
  [0, "0 garrafões"],
  [1, "1 garrafão"],
  [3, "3 garrafões"],
])("formats %i bottles as %s", (count, expectedText) => {
  expect(formatCount(count, "bottle")).toBe(expectedText)
})

it("formats a date with its weekday", () => {
  expect(formatDateWithWeekday("2027-01-08")).toBe("sexta, 08/01/2027")
})

it("formats an instant in the São Paulo time zone", () => {
  expect(formatDateTime("2027-01-09T00:30:00Z")).toBe("08/01/2027 21:30")
})
