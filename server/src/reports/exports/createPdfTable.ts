import { MAX_PDF_ROWS } from "@matula/domain/limits"

import { ApiError } from "../../http/ApiError"
import { createTable, type PdfRow } from "../../pdf/createTable"
import type { PdfSection } from "../../pdf/layout"
import { type ExportColumn, type ExportTable, formatCell } from "./table"

/** Stops reading, and refuses, as soon as `table` exceeds `MAX_PDF_ROWS`. */
export async function createPdfTable(
  table: ExportTable,
  hiddenColumns: ExportColumn[] = []
): Promise<PdfSection> {
  const columns = table.columns.flatMap((column, index) =>
    column.pdfWeight === undefined || hiddenColumns.includes(column)
      ? []
      : {
          ...column,
          index,
          weight: column.pdfWeight,
          isNumeric: column.kind !== "text",
        }
  )

  const rows: PdfRow[] = []
  let dataRowCount = 0
  for await (const batch of table.rowBatches) {
    dataRowCount += batch.filter((row) => row.kind === undefined).length
    if (dataRowCount > MAX_PDF_ROWS) {
      throw new ApiError("too_many_pdf_rows", { maxRowCount: MAX_PDF_ROWS })
    }
    for (const { kind, cells } of batch) {
      const texts = columns.map((column) =>
        formatCell(cells[column.index] ?? null, column)
      )
      rows.push({ kind, cells: texts })
    }
  }
  return createTable({ columns, rows })
}
