import { formatDate } from "@matula/domain/format/dates"
import { mealLabels } from "@matula/domain/format/labels"
import { MEALS } from "@matula/domain/orders/enums"
import type { Report } from "@matula/domain/reports/schemas"
import { calculateAverageCents } from "@matula/domain/reports/totals"

import {
  companyColumn,
  iceColumns,
  mealColumns,
  orderCountColumn,
  totalCostColumn,
} from "./columns"
import { createItemTable, type ExportTable } from "./table"

export function createDayTable({ byDay }: Report): ExportTable {
  return createItemTable(
    [byDay],
    [
      {
        title: "Data",
        kind: "text",
        pdfWeight: 62,
        getValue: (day) => formatDate(day.serviceDate),
      },
      orderCountColumn,
      ...mealColumns,
      ...iceColumns,
      totalCostColumn,
    ]
  )
}

export function createFrontTable({ byFront }: Report): ExportTable {
  return createItemTable(
    [byFront],
    [
      {
        title: "Frente",
        kind: "text",
        pdfWeight: 150,
        getValue: (front) => front.name,
      },
      companyColumn,
      orderCountColumn,
      ...mealColumns,
      totalCostColumn,
    ]
  )
}

export function createCompanyTable({ byCompany }: Report): ExportTable {
  return createItemTable(
    [byCompany],
    [
      {
        title: "Empresa",
        kind: "text",
        pdfWeight: 220,
        getValue: (company) => company.name,
      },
      orderCountColumn,
      totalCostColumn,
    ]
  )
}

export function createMealTable({ byMeal }: Report): ExportTable {
  const mealTotals = MEALS.map((meal) => ({ meal, ...byMeal[meal] }))
  return createItemTable(
    [mealTotals],
    [
      {
        title: "Refeição",
        kind: "text",
        pdfWeight: 90,
        getValue: ({ meal }) => mealLabels[meal],
      },
      {
        title: "Quantidade",
        kind: "quantity",
        pdfWeight: 62,
        getValue: ({ quantity }) => quantity,
      },
      {
        title: "Preço médio",
        kind: "price",
        pdfWeight: 62,
        getValue: ({ totalCents, quantity }) =>
          calculateAverageCents(totalCents, quantity),
      },
      totalCostColumn,
    ]
  )
}
