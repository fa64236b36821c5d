import PizZip from "pizzip"
import {
  type CellObject,
  type Range,
  read,
  set_cptable,
  type WorkBook,
} from "xlsx"
import * as codePages from "xlsx/dist/cpexcel.full"

import { requireImportableSize } from "./requireImportableSize"
import { WorkbookError } from "./WorkbookError"

export type Cell = CellObject & {
  /** The merged range that the cell belongs to. */
  merge?: Range
}

/** Sparse: an empty row or cell is a hole. */
export type Sheet = { name: string; rows: (Cell | undefined)[][] }

/** An .xlsx or .ods file is a ZIP archive. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const XLS_SIGNATURES = [
  [0xd0, 0xcf, 0x11, 0xe0], // Compound File
  [0x09, 0x00], // BIFF2, which older payroll systems write
  [0x09, 0x02], // BIFF3
  [0x09, 0x04], // BIFF4
  [0x09, 0x08], // BIFF5 and BIFF8 without the Compound File
]

// The library's errors have no codes.
const ENCRYPTION_PATTERN = /password|ODS Encryption/i
const OTHER_DOCUMENT_PATTERN = /find workbook|Unsupported ZIP file/i

// An .xls from before Excel 97 stores its text in a Windows code page.
set_cptable(codePages)

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}

/**
 * Verifies the archive's checksums, and returns it uncompressed. The xlsx
 * library verifies none: on damaged data it returns wrong text, or never returns.
 */
function inflateArchive(bytes: Uint8Array): Uint8Array {
  const archive = new PizZip(bytes, { checkCRC32: true })
  return archive.generate({ type: "uint8array", compression: "STORE" })
}

function readWorkbook(bytes: Uint8Array): WorkBook {
  requireImportableSize(bytes.length)
  if (bytes.length === 0) {
    throw new WorkbookError({ code: "empty_file" })
  }
  const isZip = hasSignature(bytes, ZIP_SIGNATURE)
  const isXls = XLS_SIGNATURES.some((signature) =>
    hasSignature(bytes, signature)
  )
  // The xlsx library would read any other file as text, guessing its encoding.
  if (!isZip && !isXls) {
    throw new WorkbookError({ code: "unsupported_format" })
  }

  try {
    return read(isZip ? inflateArchive(bytes) : bytes, {
      dense: true,
      cellNF: true,
      cellHTML: false,
      // With formulas, one that was saved without its result would read as 0.
      cellFormula: false,
    })
  } catch (cause) {
    if (ENCRYPTION_PATTERN.test(String(cause))) {
      throw new WorkbookError({ code: "password_protected" }, { cause })
    }
    if (OTHER_DOCUMENT_PATTERN.test(String(cause))) {
      throw new WorkbookError({ code: "unsupported_format" }, { cause })
    }
    throw new WorkbookError({ code: "damaged_file" }, { cause })
  }
}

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

export function readVisibleSheets(bytes: Uint8Array): Sheet[] {
  const workbook = readWorkbook(bytes)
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
