import { type CellValue, writeRows } from "testing/workbooks"

import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import { WorkbookError } from "../workbook/WorkbookError"

export const ADRIANA_CELLS = ["00412", "Adriana Conceição", "Plantio 1"]
export const CICERO_CELLS = ["00455", "Cícero Alves", "Manutenção"]

export const adriana = {
  registration: "00412",
  fullName: "Adriana Conceição",
  teamName: "Plantio 1",
}

export function parseRows(rows: CellValue[][]) {
  return parseEmployeeWorkbook(writeRows(rows))
}

export function getProblem(bytes: Uint8Array) {
  try {
    parseEmployeeWorkbook(bytes)
  } catch (error) {
    if (error instanceof WorkbookError) {
      return error.problem
    }
    throw error
  }
  throw new Error("Expected parseEmployeeWorkbook to throw a WorkbookError")
}
