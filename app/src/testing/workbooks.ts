import {
  type BookType,
  type CellObject,
  utils,
  type WorkSheet,
  write,
} from "xlsx"

export type CellValue = string | number | null | CellObject

export const HEADER = ["Matrícula", "Nome completo", "Equipe"]

/** `merges` are ranges such as "C2:C4". */
export function buildSheet(
  rows: CellValue[][],
  merges: string[] = []
): WorkSheet {
  return {
    ...utils.aoa_to_sheet(rows),
    "!merges": merges.map(utils.decode_range),
  }
}

export function writeWorkbook(
  sheets: Record<string, WorkSheet>,
  {
    bookType = "xlsx",
    hiddenSheetName,
  }: { bookType?: BookType; hiddenSheetName?: string } = {}
) {
  const workbook = { SheetNames: Object.keys(sheets), Sheets: sheets }
  if (hiddenSheetName) {
    utils.book_set_sheet_visibility(workbook, hiddenSheetName, 1)
  }
  // Like Excel, keeps text in a table of shared strings, which BIFF5 lacks.
  return new Uint8Array(
    write(workbook, { type: "array", bookType, bookSST: bookType !== "biff5" })
  )
}

/** A workbook of one sheet. */
export function writeRows(rows: CellValue[][], bookType?: BookType) {
  return writeWorkbook({ Plan1: buildSheet(rows) }, { bookType })
}
