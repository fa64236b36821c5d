import type { WorkBook } from "xlsx"

import { parseBytes } from "../parseBytes"
import type { WorkbookReader } from "../WorkbookReader"
import { listValueOffsets, truncateStream } from "./records"

/**
 * Damage to the table of shared strings shifts the later ones to other cells.
 * It shows as the NUL bytes of a string's header inside another string.
 */
function verifySharedStrings({
  Strings = [],
}: WorkBook & { Strings?: { t: string }[] }): void {
  const index = Strings.findIndex(({ t: text }) => text.includes("\0"))
  if (index >= 0) {
    throw new Error(`The shared string at index ${index} contains NUL`)
  }
}

/** An .xls has no checksum, so only its structure can show damage. */
export function openXls(bytes: ArrayLike<number>): WorkbookReader {
  const stream = new Uint8Array(bytes)
  const sheets = listValueOffsets(stream)
  return {
    parseHead(rowCount) {
      const head = truncateStream(stream, sheets, rowCount)
      return head && parseBytes(head)
    },
    parseAll() {
      const workbook = parseBytes(stream)
      verifySharedStrings(workbook)
      return workbook
    },
  }
}
