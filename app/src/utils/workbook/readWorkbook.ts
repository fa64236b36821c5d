import { MAX_IMPORT_ROWS } from "@matula/domain/limits"
import type { WorkBook } from "xlsx"

import { openArchive } from "./archive/openArchive"
import { requireImportableSize } from "./requireImportableSize"
import { WorkbookError } from "./WorkbookError"
import type { WorkbookReader } from "./WorkbookReader"
import { extractWorkbookStream } from "./xls/extractWorkbookStream"
import { openXls } from "./xls/openXls"

/** Leaves room for a report's titles, page headers and totals. */
const HEAD_ROW_COUNT = MAX_IMPORT_ROWS + 1000

/** An .xlsx or .ods file is a ZIP archive. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04]
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0]
/** Older payroll systems write an .xls stream without its Compound File. */
const XLS_STREAM_SIGNATURES = [
  [0x09, 0x00], // BIFF2
  [0x09, 0x02], // BIFF3
  [0x09, 0x04], // BIFF4
  [0x09, 0x08], // BIFF5 and BIFF8
]

// The library's errors have no codes.
const OTHER_DOCUMENT_PATTERN = /find workbook|Unsupported ZIP file/i

function hasSignature(bytes: Uint8Array, signature: number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte)
}

function openWorkbook(bytes: Uint8Array): WorkbookReader {
  if (hasSignature(bytes, ZIP_SIGNATURE)) {
    return openArchive(bytes)
  }
  if (hasSignature(bytes, COMPOUND_FILE_SIGNATURE)) {
    return openXls(extractWorkbookStream(bytes))
  }
  if (
    XLS_STREAM_SIGNATURES.some((signature) => hasSignature(bytes, signature))
  ) {
    return openXls(bytes)
  }
  // The xlsx library would read any other file as text, guessing its encoding.
  throw new WorkbookError({ code: "unsupported_format" })
}

function toWorkbookError(cause: unknown): WorkbookError {
  if (cause instanceof WorkbookError) {
    return cause
  }
  if (OTHER_DOCUMENT_PATTERN.test(String(cause))) {
    return new WorkbookError({ code: "unsupported_format" }, { cause })
  }
  return new WorkbookError({ code: "damaged_file" }, { cause })
}

/**
 * Parsing a long sheet blocks the app for seconds. When the file has one,
 * `checkHead` first receives the top rows of every sheet, and throws to refuse it.
 */
export function readWorkbook(
  bytes: Uint8Array,
  checkHead: (head: WorkBook) => void
): WorkBook {
  requireImportableSize(bytes.length)
  if (bytes.length === 0) {
    throw new WorkbookError({ code: "empty_file" })
  }
  try {
    const reader = openWorkbook(bytes)
    const head = reader.parseHead(HEAD_ROW_COUNT)
    if (head) {
      checkHead(head)
    }
    return reader.parseAll()
  } catch (cause) {
    throw toWorkbookError(cause)
  }
}
