import { toSearchKey } from "@matula/domain/text/search"
import { utils } from "xlsx"

import { readText } from "./cellValues"
import { columnNames, type Field, FIELDS } from "./columnNames"
import type { Cell } from "./readVisibleSheets"
import { WorkbookError } from "./WorkbookError"

export type ColumnIndexes = Record<Field, number>

/** Ignores case, accents, spacing, punctuation and the "(a)" of "Funcionário(a)". */
function toHeaderKey(text: string): string {
  return toSearchKey(text).replace(/\(a\)|[^a-z\d]/g, "")
}

const knownHeaders = FIELDS.flatMap((field) =>
  columnNames[field].map((name) => ({ field, name, key: toHeaderKey(name) }))
)
type KnownHeader = (typeof knownHeaders)[number]

function listHeaderKeys(cells: (Cell | undefined)[]): string[] {
  return cells.map((cell) => toHeaderKey(readText(cell)))
}

function findPreferredHeader(
  keys: string[],
  field: Field
): KnownHeader | undefined {
  return knownHeaders.find(
    (header) => header.field === field && keys.includes(header.key)
  )
}

/** Payroll exports repeat "Nome" for the company or the job, so neither is assumed. */
function getColumnIndex(
  keys: string[],
  header: KnownHeader,
  sheetName: string
): number {
  const columnLetters = keys.flatMap((key, index) =>
    key === header.key ? utils.encode_col(index) : []
  )
  if (columnLetters.length > 1) {
    throw new WorkbookError({
      code: "repeated_column",
      sheetName,
      columnName: header.name,
      columnLetters,
    })
  }
  return keys.indexOf(header.key)
}

/** Returns null unless `cells` has a header for every field. */
export function matchHeader(
  cells: (Cell | undefined)[],
  sheetName: string
): ColumnIndexes | null {
  const keys = listHeaderKeys(cells)
  const [registration, fullName, teamName] = FIELDS.map((field) =>
    findPreferredHeader(keys, field)
  )
  if (!registration || !fullName || !teamName) {
    return null
  }
  return {
    registration: getColumnIndex(keys, registration, sheetName),
    fullName: getColumnIndex(keys, fullName, sheetName),
    teamName: getColumnIndex(keys, teamName, sheetName),
  }
}

/** The usual names of the columns that `cells` lacks to be a header. */
export function listMissingColumns(cells: (Cell | undefined)[]): string[] {
  const keys = listHeaderKeys(cells)
  return FIELDS.filter((field) => !findPreferredHeader(keys, field)).map(
    (field) => columnNames[field][0]
  )
}
