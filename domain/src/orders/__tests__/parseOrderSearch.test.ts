import { expect, it } from "vitest"

import { parseOrderSearch } from "../parseOrderSearch"

it.each([
  "1042",
  "1.042",
  "#1042",
  "nº 1042",
  "N° 1.042",
  "n.º1042",
  "no 1042",
  "nro. 1042",
  "Número: 1042",
  "Pedido nº 1042",
  "pedido #1042",
])("reads %s as order number 1042", (searchText) => {
  expect(parseOrderSearch(searchText).orderNumber).toBe(1042)
})

it.each([
  ["0298", "0298"],
  ["Matrícula 00298", "00298"],
  ["mat. A-17", "a-17"],
])("reads %s as a registration only", (searchText, registration) => {
  expect(parseOrderSearch(searchText)).toEqual({ registration })
})

it.each(["nonato", "mat silva", "joao 298", "12345678901"])(
  "reads %s as text",
  (text) => {
    expect(parseOrderSearch(text)).toEqual({ text })
  }
)
