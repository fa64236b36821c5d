import { formatDate } from "@matula/domain/format/dates"
import {
  mealLabels,
  mealPluralLabels,
  orderStatusLabels,
  orderTypeLabels,
} from "@matula/domain/format/labels"
import { MEALS } from "@matula/domain/orders/enums"
import { getMealQuantity } from "@matula/domain/orders/quantities"

import { companyColumn, iceColumns, totalCostColumn } from "./columns"
import type { ExportedOrder } from "./generateOrderBatches"
import { createItemTable, type ExportTable, type ItemColumn } from "./table"

type OrderColumn = ItemColumn<ExportedOrder>

function zeroWhenCancelled(column: OrderColumn): OrderColumn {
  return {
    ...column,
    getValue: (order) =>
      order.status === "cancelled" ? 0 : column.getValue(order),
  }
}

const columns: OrderColumn[] = [
  {
    title: "Data",
    kind: "text",
    pdfWeight: 64,
    getValue: (order) => formatDate(order.serviceDate),
  },
  {
    title: "Pedido",
    kind: "text",
    pdfWeight: 46,
    getValue: (order) => String(order.orderNumber),
  },
  companyColumn,
  {
    title: "Frente",
    kind: "text",
    pdfWeight: 100,
    getValue: (order) => order.frontName,
  },
  {
    title: "Equipe",
    kind: "text",
    pdfWeight: 84,
    getValue: (order) => order.teamName,
  },
  {
    title: "Restaurante",
    kind: "text",
    pdfWeight: 104,
    getValue: (order) => order.supplierName,
  },
  {
    title: "Tipo",
    kind: "text",
    pdfWeight: 68,
    getValue: (order) => orderTypeLabels[order.type],
  },
  {
    title: "Situação",
    kind: "text",
    pdfWeight: 68,
    getValue: (order) => orderStatusLabels[order.status],
  },
  ...MEALS.flatMap<OrderColumn>((meal) => [
    zeroWhenCancelled({
      title: mealPluralLabels[meal],
      kind: "quantity",
      pdfWeight: 48,
      getValue: (order) => getMealQuantity(order, meal),
    }),
    {
      title: `Preço do ${mealLabels[meal].toLowerCase()}`,
      kind: "price",
      getValue: (order) =>
        getMealQuantity(order, meal) > 0 ? order.pricesCents[meal] : null,
    },
  ]),
  ...iceColumns.map((column) =>
    zeroWhenCancelled({ ...column, pdfWeight: undefined })
  ),
  zeroWhenCancelled(totalCostColumn),
]

export function createOrderTable(
  orderBatches: AsyncIterable<ExportedOrder[]>
): ExportTable {
  return createItemTable(orderBatches, columns)
}
