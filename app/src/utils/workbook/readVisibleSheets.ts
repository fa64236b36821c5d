import type { CellObject, Range, WorkBook } from "xlsx"

import { WorkbookError } from "./WorkbookError"

export type Cell = CellObject & {
  /** The merged range that the cell belongs to. */
  merge?: Range
}

/** Sparse: an empty row or cell is a hole. */
export type Sheet = { name: string; rows: (Cell | undefined)[][] }

/** A merged range stores its value in its first row only. This repeats it in each. */
function fillMergedRows(rows: Sheet["rows"], merges: Range[]): void {
  for (const merge of merges) {
    const { s: start, e: end } = merge
    const cell = rows[start.r]?.[start.c]
    if (cell) {
      rows.slice(start.r, end.r + 1).forEach((row) => {
        row[start.c] = { ...cell, merge }
      })
    }
  }
}

export function readVisibleSheets(workbook: WorkBook): Sheet[] {
  const visibleNames = workbook.SheetNames.filter(
    (_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden
  )
  return visibleNames.map((name) => {
    // The library omits a sheet that it cannot parse.
    const worksheet = workbook.Sheets[name]
    if (!worksheet) {
      throw new WorkbookError({ code: "damaged_file" })
    }
    const rows = worksheet["!data"] ?? []
    fillMergedRows(rows, worksheet["!merges"] ?? [])
    return { name, rows }
  })
}
