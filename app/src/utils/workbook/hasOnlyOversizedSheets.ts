import { MAX_IMPORT_ROWS } from "@matula/domain/limits"
import type PizZip from "pizzip"

/** Leaves room for a report's page headers, totals and dependents. */
const MAX_TEXT_ROWS = MAX_IMPORT_ROWS * 3

const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/
/** A formula's cell starts with `<f>`, so one filled down a column is not counted. */
const TEXT_CELL_PATTERN = /t="(s|str|inlineStr)"[^>]*><(v|is)>/

function countTextRows(worksheetXml: string): number {
  return worksheetXml
    .split("</row>")
    .filter((rowXml) => TEXT_CELL_PATTERN.test(rowXml)).length
}

/**
 * True when every filled sheet of an .xlsx is far past the row limit. Parsing
 * one blocks the app for seconds, even with the library's `sheetRows` option.
 */
export function hasOnlyOversizedSheets(archive: PizZip): boolean {
  const rowCounts = archive
    .file(WORKSHEET_PATH_PATTERN)
    .map((entry) => countTextRows(entry.asBinary()))
    .filter((rowCount) => rowCount > 0)
  return (
    rowCounts.length > 0 &&
    rowCounts.every((rowCount) => rowCount > MAX_TEXT_ROWS)
  )
}
