import PizZip from "pizzip"
import { read, set_cptable, type WorkBook } from "xlsx"
import * as codePages from "xlsx/dist/cpexcel.full"

import { hasOnlyOversizedSheets } from "./hasOnlyOversizedSheets"
import { requireImportableSize } from "./requireImportableSize"
import { WorkbookError } from "./WorkbookError"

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

/** `cellText` formats every cell, unused dates and amounts included, which is slow. */
function parseBytes(
  bytes: Uint8Array,
  { cellText } = { cellText: false }
): WorkBook {
  return read(bytes, {
    dense: true,
    cellNF: true,
    cellHTML: false,
    cellText,
    // With formulas, one that was saved without its result would read as 0.
    cellFormula: false,
  })
}

function parseArchive(bytes: Uint8Array): WorkBook {
  // The xlsx library verifies no checksum: on damaged data it returns wrong
  // text, or never returns.
  const archive = new PizZip(bytes, { checkCRC32: true })
  if (hasOnlyOversizedSheets(archive)) {
    throw new WorkbookError({ code: "too_many_rows" })
  }
  // The library misses a number format that an .ods cell inherits from its
  // column, so only the saved text has the leading zeros.
  const isOds = archive.file("content.xml") !== null
  return parseBytes(
    archive.generate({ type: "uint8array", compression: "STORE" }),
    { cellText: isOds }
  )
}

function toWorkbookError(cause: unknown): WorkbookError {
  if (cause instanceof WorkbookError) {
    return cause
  }
  if (ENCRYPTION_PATTERN.test(String(cause))) {
    return new WorkbookError({ code: "password_protected" }, { cause })
  }
  if (OTHER_DOCUMENT_PATTERN.test(String(cause))) {
    return new WorkbookError({ code: "unsupported_format" }, { cause })
  }
  return new WorkbookError({ code: "damaged_file" }, { cause })
}

export function readWorkbook(bytes: Uint8Array): WorkBook {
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
    return isZip ? parseArchive(bytes) : parseBytes(bytes)
  } catch (cause) {
    throw toWorkbookError(cause)
  }
}
