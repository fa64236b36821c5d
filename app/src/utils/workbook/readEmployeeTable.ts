import type { ImportRow } from "@matula/domain/imports/schemas"
import { utils } from "xlsx"

import { readIdentifier, readText, requireIntactIdentifier } from "./cellValues"
import { type ColumnIndexes, matchHeader } from "./matchHeader"
import type { Cell, Sheet } from "./readVisibleSheets"

type TableRow = {
  cells: (Cell | undefined)[]
  rowIndex: number
  columns: ColumnIndexes
}

/** The start of a report's total, page footer or group heading. */
const REPORT_LABEL_PATTERN =
  /^((sub-?)?tota(l|is)\b|p[áa]gina\b|(emitido|gerado|impresso) (em|por)\b|\p{L}[^\d:]*:)/iu

/** True for a total, a footer or a heading inside the table. */
function isReportRow({ cells, columns }: TableRow, row: ImportRow): boolean {
  if (REPORT_LABEL_PATTERN.test(row.registration)) {
    return true
  }
  if (row.registration && row.fullName && row.teamName) {
    return false
  }
  const texts = cells.map(readText).filter(Boolean)
  const hasOnlyLabels =
    texts.length > 0 && texts.every((text) => REPORT_LABEL_PATTERN.test(text))
  const isMergedAcrossTable = cells.some((cell) =>
    Object.values(columns).every(
      (index) =>
        cell?.merge && cell.merge.s.c <= index && index <= cell.merge.e.c
    )
  )
  return hasOnlyLabels || isMergedAcrossTable
}

/** False for a blank row, and for the lower part of vertically merged cells. */
function hasOwnValue({ cells, rowIndex, columns }: TableRow): boolean {
  return Object.values(columns).some((index) => {
    const firstRowIndex = cells[index]?.merge?.s.r ?? rowIndex
    return firstRowIndex === rowIndex && readIdentifier(cells[index]) !== ""
  })
}

/** Keeps an incomplete row, so that the preview rejects it with the reason. */
function readEmployeeRow(tableRow: TableRow): ImportRow | null {
  const { cells, rowIndex, columns } = tableRow
  const row = {
    rowNumber: rowIndex + 1,
    registration: readIdentifier(cells[columns.registration]),
    fullName: readText(cells[columns.fullName]),
    teamName: readIdentifier(cells[columns.teamName]),
  }
  if (!hasOwnValue(tableRow) || isReportRow(tableRow, row)) {
    return null
  }
  if (row.fullName) {
    for (const index of [columns.registration, columns.teamName]) {
      requireIntactIdentifier(
        cells[index],
        utils.encode_cell({ r: rowIndex, c: index })
      )
    }
  }
  return row
}

/** Returns null when the sheet has no header row. */
export function readEmployeeTable(sheet: Sheet): ImportRow[] | null {
  const rows: ImportRow[] = []
  let columns: ColumnIndexes | null = null

  sheet.rows.forEach((cells, rowIndex) => {
    // A report repeats its header on each page. The test for a digit spares the
    // data rows the cost of being compared with the known headers.
    const isDataRow =
      columns && /\d/.test(String(cells[columns.registration]?.v))
    const header = isDataRow ? null : matchHeader(cells)
    if (header) {
      columns = header
      return
    }
    const row = columns && readEmployeeRow({ cells, rowIndex, columns })
    if (row) {
      rows.push(row)
    }
  })
  return columns ? rows : null
}
