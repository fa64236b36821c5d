import type { ImportRow } from "@matula/domain/imports/schemas"
import { MAX_IMPORT_ROWS } from "@matula/domain/limits"
import minBy from "lodash/minBy"
import type { WorkBook } from "xlsx"

import { listMissingColumns } from "./workbook/matchHeader"
import { readEmployeeTable } from "./workbook/readEmployeeTable"
import { readVisibleSheets, type Sheet } from "./workbook/readVisibleSheets"
import { readWorkbook } from "./workbook/readWorkbook"
import { WorkbookError } from "./workbook/WorkbookError"

type EmployeeTable = { name: string; rows: ImportRow[] }

/** The columns missing from the row that comes closest to a header. */
function findMissingColumns(sheets: Sheet[]): string[] {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.map(listMissingColumns)
  )
  return minBy(candidates, "length") ?? listMissingColumns([])
}

/**
 * Returns the tables that have rows. Throws when no sheet has the header, or when
 * every table is over the row limit.
 */
function findTables(
  workbook: WorkBook,
  sheetName: string | undefined
): EmployeeTable[] {
  const sheets = readVisibleSheets(workbook).filter(
    ({ name }) => sheetName === undefined || name === sheetName
  )
  const tables = sheets.flatMap((sheet) => {
    const rows = readEmployeeTable(sheet)
    return rows ? { name: sheet.name, rows } : []
  })
  if (tables.length === 0) {
    throw new WorkbookError({
      code: "missing_columns",
      columnNames: findMissingColumns(sheets),
    })
  }

  const filledTables = tables.filter(({ rows }) => rows.length > 0)
  const shortestTable = minBy(filledTables, ({ rows }) => rows.length)
  if (shortestTable && shortestTable.rows.length > MAX_IMPORT_ROWS) {
    throw new WorkbookError({ code: "too_many_rows" })
  }
  return filledTables
}

/**
 * Returns the employee rows of an .xlsx, .xls or .ods file, or throws a
 * `WorkbookError`. When several sheets list employees, `sheetName` selects one.
 *
 * This module loads the xlsx library: the app imports it dynamically.
 */
export function parseEmployeeWorkbook(
  bytes: Uint8Array,
  sheetName?: string
): ImportRow[] {
  const workbook = readWorkbook(bytes, (head) => findTables(head, sheetName))
  const tables = findTables(workbook, sheetName)
  if (tables.length > 1) {
    throw new WorkbookError({
      code: "several_sheets",
      sheets: tables.map(({ name, rows }) => ({ name, rowCount: rows.length })),
    })
  }
  const [table] = tables
  if (!table) {
    throw new WorkbookError({ code: "no_rows" })
  }
  return table.rows
}
