import { formatDate } from "@matula/domain/format/dates"
import { mealLabels } from "@matula/domain/format/labels"
import type { StatementLine } from "@matula/domain/reports/schemas"
import {
  getPickupLabel,
  groupStatementLines,
  listStatementSections,
  type StatementGroup,
} from "@matula/domain/reports/statement"

import { totalCostColumn } from "./columns"
import {
  createItemRow,
  createSummaryRow,
  type ExportRow,
  type ExportTable,
  type ItemColumn,
} from "./table"

// In a PDF, the group rows name the restaurant and the company.
const columns: ItemColumn<StatementLine>[] = [
  {
    title: "Refeição",
    kind: "text",
    pdfWeight: 50,
    getValue: (line) => mealLabels[line.meal],
  },
  { title: "Restaurante", kind: "text", getValue: (line) => line.supplierName },
  { title: "Empresa", kind: "text", getValue: (line) => line.companyName },
  {
    title: "Situação",
    kind: "text",
    pdfWeight: 62,
    getValue: (line) => getPickupLabel(line.isPickedUp),
  },
  {
    title: "De",
    kind: "text",
    pdfWeight: 52,
    getValue: (line) => formatDate(line.startDate),
  },
  {
    title: "Até",
    kind: "text",
    pdfWeight: 52,
    getValue: (line) => formatDate(line.endDate),
  },
  {
    title: "Quantidade",
    kind: "quantity",
    pdfWeight: 52,
    getValue: (line) => line.quantity,
  },
  {
    title: "Preço unitário",
    kind: "price",
    pdfWeight: 62,
    getValue: (line) => line.unitPriceCents,
  },
  totalCostColumn,
]

function createLineRows(lines: StatementLine[]): ExportRow[] {
  return lines.map((line) => createItemRow(columns, line))
}

function createGroupRows(group: StatementGroup): ExportRow[] {
  const { supplierName, companyName } = group

  function createSubtotalRow(label: string, lines: StatementLine[]): ExportRow {
    const labels = ["Subtotal", supplierName, companyName, label]
    return createSummaryRow("subtotal", labels, columns, createLineRows(lines))
  }

  const rows: ExportRow[] = [
    { kind: "group", cells: [`${supplierName} · ${companyName}`] },
  ]
  const sections = listStatementSections(group)
  for (const { isPickedUp, lines } of sections) {
    rows.push(
      ...createLineRows(lines),
      createSubtotalRow(getPickupLabel(isPickedUp), lines)
    )
  }
  if (sections.length > 1) {
    rows.push(createSubtotalRow("Retirado e não retirado", group.lines))
  }
  return rows
}

export function createStatementTable(lines: StatementLine[]): ExportTable {
  return {
    columns,
    rowBatches: [
      ...groupStatementLines(lines).map(createGroupRows),
      [createSummaryRow("total", ["Total"], columns, createLineRows(lines))],
    ],
  }
}
