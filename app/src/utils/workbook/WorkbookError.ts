export type CellLocation = { sheetName: string; cellAddress: string }

export type WorkbookProblem =
  | { code: "file_too_large" | "empty_file" | "unsupported_format" }
  | { code: "password_protected" | "damaged_file" }
  | { code: "no_rows" | "too_many_rows" }
  | { code: "missing_columns"; columnNames: string[] }
  | {
      code: "repeated_column"
      sheetName: string
      columnName: string
      columnLetters: string[]
    }
  | { code: "several_sheets"; sheets: { name: string; rowCount: number }[] }
  | ({ code: "date_cell" | "inexact_number" } & CellLocation)

/** A file that cannot be imported. The screen translates `problem`. */
export class WorkbookError extends Error {
  readonly problem: WorkbookProblem

  constructor(problem: WorkbookProblem, options?: ErrorOptions) {
    super(`Cannot import the workbook: ${JSON.stringify(problem)}`, options)
    this.problem = problem
  }
}
