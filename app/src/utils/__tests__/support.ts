import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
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

/** Rewrites one XML entry of an .xlsx or .ods file. */
export function editEntry(
  bytes: Uint8Array,
  path: string,
  editXml: (xml: string) => string
) {
  const { [path]: content = new Uint8Array(), ...entries } = unzipSync(bytes)
  return zipSync({ ...entries, [path]: strToU8(editXml(strFromU8(content))) })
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
