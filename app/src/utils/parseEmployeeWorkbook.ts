import type { ImportRow } from "@matula/domain/imports/schemas"
import { MAX_IMPORT_ROWS } from "@matula/domain/limits"
import minBy from "lodash/minBy"

import { listMissingColumns } from "./workbook/matchHeader"
import { readEmployeeTable } from "./workbook/readEmployeeTable"
import { readVisibleSheets, type Sheet } from "./workbook/readVisibleSheets"
import { WorkbookError } from "./workbook/WorkbookError"

/** The columns missing from the row that comes closest to a header. */
function findMissingColumns(sheets: Sheet[]): string[] {
  const candidates = sheets.flatMap((sheet) =>
    sheet.rows.map(listMissingColumns)
  )
  return minBy(candidates, "length") ?? listMissingColumns([])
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
  const sheets = readVisibleSheets(bytes).filter(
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
  if (filledTables.length > 1) {
    throw new WorkbookError({
      code: "several_sheets",
      sheets: filledTables.map(({ name, rows }) => ({
        name,
        rowCount: rows.length,
      })),
    })
  }
  const [table] = filledTables
  if (!table) {
    throw new WorkbookError({ code: "no_rows" })
  }
  if (table.rows.length > MAX_IMPORT_ROWS) {
    throw new WorkbookError({ code: "too_many_rows" })
  }
  return table.rows
}
