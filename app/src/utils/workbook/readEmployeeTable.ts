import type { ImportRow } from "@matula/domain/imports/schemas"
import { utils } from "xlsx"

import {
  readIdentifier,
  readRegistration,
  readText,
  requireIntactIdentifier,
} from "./cellValues"
import { type ColumnIndexes, matchHeader } from "./matchHeader"
import type { Cell, Sheet } from "./readVisibleSheets"

type TableRow = {
  sheetName: string
  cells: (Cell | undefined)[]
  rowIndex: number
  columns: ColumnIndexes
}

const TOTAL_PATTERN = /^(sub-?)?tota(l|is)\b/i
/** "Página 2", "Emitido em 08/01/2027", "Setor: Plantio 1" */
const CAPTION_PATTERN =
  /^(p[áa]gina\b|(emitido|gerado|impresso) (em|por)\b|[^\d:]+:)/i

function isReportLabel(text: string): boolean {
  return TOTAL_PATTERN.test(text) || CAPTION_PATTERN.test(text)
}

function isMergedAcrossTable({ cells, columns }: TableRow): boolean {
  const indexes = Object.values(columns)
  return cells.some(
    (cell) =>
      cell?.merge &&
      cell.merge.s.c <= Math.min(...indexes) &&
      cell.merge.e.c >= Math.max(...indexes)
  )
}

/** True for a total, a page footer or a group heading inside the table. */
function isReportRow(tableRow: TableRow, row: ImportRow): boolean {
  if (row.registration && row.fullName && row.teamName) {
    return TOTAL_PATTERN.test(row.registration)
  }
  const texts = tableRow.cells.map(readText).filter(Boolean)
  const hasOnlyLabels = texts.length > 0 && texts.every(isReportLabel)
  return (
    isReportLabel(row.registration) ||
    hasOnlyLabels ||
    isMergedAcrossTable(tableRow)
  )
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
  const { sheetName, cells, rowIndex, columns } = tableRow
  const row = {
    rowNumber: rowIndex + 1,
    registration: readRegistration(cells[columns.registration]),
    fullName: readText(cells[columns.fullName]),
    teamName: readIdentifier(cells[columns.teamName]),
  }
  if (!hasOwnValue(tableRow) || isReportRow(tableRow, row)) {
    return null
  }
  if (row.fullName) {
    for (const index of [columns.registration, columns.teamName]) {
      const cellAddress = utils.encode_cell({ r: rowIndex, c: index })
      requireIntactIdentifier(cells[index], { sheetName, cellAddress })
    }
  }
  return row
}

/** Returns null when the sheet has no header row. */
export function readEmployeeTable(sheet: Sheet): ImportRow[] | null {
  const sheetName = sheet.name
  const rows: ImportRow[] = []
  let columns: ColumnIndexes | null = null

  sheet.rows.forEach((cells, rowIndex) => {
    // A report repeats its header on each page. The test for a digit spares the
    // data rows the cost of being compared with the known headers.
    const isDataRow =
      columns && /\d/.test(String(cells[columns.registration]?.v))
    const header = isDataRow ? null : matchHeader(cells, sheetName)
    if (header) {
      columns = header
      return
    }
    const row =
      columns && readEmployeeRow({ sheetName, cells, rowIndex, columns })
    if (row) {
      rows.push(row)
    }
  })
  return columns ? rows : null
}
