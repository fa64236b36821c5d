import { expect, it } from "vitest"

import { parseCurrency, parseLiters, parseTime } from "../parseInput"

it.each([
  ["22", 2200],
  ["22,5", 2250],
  ["22,50", 2250],
  ["22.50", 2250],
  ["19,90", 1990],
  [",5", 50],
  ["1.000", 100000],
  ["R$ 1.000,00", 100000],
  ["r$\u00a08,50 ", 850],
  ["22,505", null],
  ["1,000.00", null],
  ["22 50", null],
  ["-5", null],
  ["", null],
])("parses the price %j as %j cents", (text, expectedCents) => {
  expect(parseCurrency(text)).toBe(expectedCents)
})

it.each([
  ["1,5", 1.5],
  ["1.5", 1.5],
  ["5 L", 5],
  ["1,5,5", null],
  ["", null],
])("parses %j as %j liters", (text, expectedLiters) => {
  expect(parseLiters(text)).toBe(expectedLiters)
})

it.each([
  ["06:30", "06:30"],
  ["630", "06:30"],
  ["130", "01:30"],
  ["1830", "18:30"],
  ["6h30", "06:30"],
  ["18h", "18:00"],
  ["7", "07:00"],
  ["24:00", null],
  ["6:3", null],
  ["", null],
])("parses the time %j as %j", (text, expectedTime) => {
  expect(parseTime(text)).toBe(expectedTime)
})
