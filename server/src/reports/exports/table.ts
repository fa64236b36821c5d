import { formatAmount, formatNumber } from "@matula/domain/format/numbers"
import { sumNumbers } from "@matula/domain/reports/totals"

import type { PdfRow } from "../../pdf/createTable"

/** `price` and `cost` are cents. Summary rows add up `quantity` and `cost`. */
type ColumnKind = "text" | "quantity" | "price" | "cost"

type Cell = string | number | null

export type ExportColumn = {
  title: string
  kind: ColumnKind
  /** Its relative width in a PDF. Without one, only the CSV has the column. */
  pdfWeight?: number
}

export type ItemColumn<Item> = ExportColumn & { getValue: (item: Item) => Cell }

/** A `group` row is a heading, which only the PDF has. */
export type ExportRow = { cells: Cell[]; kind?: PdfRow["kind"] }

/** The model that both the CSV and the PDF are written from. */
export type ExportTable = {
  columns: ExportColumn[]
  rowBatches: AsyncIterable<ExportRow[]> | Iterable<ExportRow[]>
}

export function formatCell(cell: Cell, { kind }: ExportColumn): string {
  if (typeof cell === "number") {
    return kind === "quantity" ? formatNumber(cell) : formatAmount(cell)
  }
  return cell ?? ""
}

export function createItemRow<Item>(
  columns: ItemColumn<Item>[],
  item: Item
): ExportRow {
  return { cells: columns.map((column) => column.getValue(item)) }
}

/** Adds up `rows`. `labels` fills the first cells. */
export function createSummaryRow(
  kind: "subtotal" | "total",
  labels: string[],
  columns: ExportColumn[],
  rows: ExportRow[]
): ExportRow {
  const cells = columns.map((column, index) =>
    column.kind === "quantity" || column.kind === "cost"
      ? sumNumbers(rows.map((row) => Number(row.cells[index])))
      : (labels[index] ?? null)
  )
  return { kind, cells }
}

/** A row for each item, then their total. One batch is in memory at a time. */
export function createItemTable<Item>(
  itemBatches: AsyncIterable<Item[]> | Iterable<Item[]>,
  columns: ItemColumn<NoInfer<Item>>[]
): ExportTable {
  function createTotalRow(rows: ExportRow[]): ExportRow {
    return createSummaryRow("total", ["Total"], columns, rows)
  }

  async function* generateRowBatches(): AsyncGenerator<ExportRow[]> {
    let totalRow = createTotalRow([])
    for await (const items of itemBatches) {
      const rows = items.map((item) => createItemRow(columns, item))
      totalRow = createTotalRow([totalRow, ...rows])
      yield rows
    }
    yield [totalRow]
  }

  return { columns, rowBatches: generateRowBatches() }
}
