import groupBy from "lodash/groupBy"

import { WorkbookError } from "../WorkbookError"
import { isZeroed } from "./isZeroed"

// An .xls workbook stream is a sequence of records: a 2-byte type, a 2-byte
// length and the data. BOF and EOF records enclose each sheet.
const HEADER_LENGTH = 4
const MAX_DATA_LENGTH = 8224
const MAX_TYPE = 0x10ff

// The record types, as [MS-XLS] names them.
const BOF_TYPES = new Set([0x0009, 0x0209, 0x0409, 0x0809])
const EOF = 0x000a
const FILE_PASS = 0x002f
const ROW = 0x0208
const LABEL = 0x0204
const LABEL_SST = 0x00fd
const NUMBER = 0x0203
const RK = 0x027e
const MUL_RK = 0x00bd
/** An index, which the xlsx library skips. */
const DB_CELL = 0x00d7

/** The records of typed values. Their data starts with the row index. */
const VALUE_TYPES = new Set([LABEL, LABEL_SST, NUMBER, RK, MUL_RK])
const FIXED_DATA_LENGTHS = new Map([
  [EOF, 0],
  [ROW, 16],
  [LABEL_SST, 10],
  [NUMBER, 14],
  [RK, 10],
])

function isValidHeader(type: number, length: number): boolean {
  const maxLength = FIXED_DATA_LENGTHS.get(type) ?? MAX_DATA_LENGTH
  return type <= MAX_TYPE && length <= maxLength
}

/**
 * Returns the offsets of each sheet's value records. Throws when the sequence
 * is broken, where the xlsx library would return the rows that it reached.
 */
export function listValueOffsets(stream: Uint8Array): number[][] {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length)
  const offsetsBySheet: number[][] = []
  let offset = 0
  let depth = 0

  while (offset + HEADER_LENGTH <= stream.length) {
    const type = view.getUint16(offset, true)
    const length = view.getUint16(offset + 2, true)
    if (BOF_TYPES.has(type)) {
      depth += 1
      offsetsBySheet.push([])
    } else if (depth === 0) {
      // Padding follows the last sheet.
      break
    } else if (type === EOF) {
      depth -= 1
    } else if (type === FILE_PASS) {
      throw new WorkbookError({ code: "password_protected" })
    } else if (VALUE_TYPES.has(type)) {
      offsetsBySheet.at(-1)?.push(offset)
    }

    if (
      !isValidHeader(type, length) ||
      (type === 0 && isZeroed(stream, offset))
    ) {
      throw new Error(
        `Invalid record at offset ${offset}: type ${type}, length ${length}`
      )
    }
    offset += HEADER_LENGTH + length
  }
  if (depth > 0) {
    throw new Error(`The stream ends at offset ${offset} without an EOF record`)
  }
  return offsetsBySheet
}

/**
 * Returns a copy with the values of the first `rowCount` filled rows of each
 * sheet, or null when none has more. The other records change type and stay in
 * position, because sheets are located by offset.
 */
export function truncateStream(
  stream: Uint8Array,
  offsetsBySheet: number[][],
  rowCount: number
): Uint8Array | null {
  const head = new Uint8Array(stream)
  const view = new DataView(head.buffer)
  const excessOffsets = offsetsBySheet.flatMap((offsets) => {
    const offsetsByRow = groupBy(offsets, (offset) =>
      view.getUint16(offset + HEADER_LENGTH, true)
    )
    return Object.values(offsetsByRow).slice(rowCount).flat()
  })
  for (const offset of excessOffsets) {
    view.setUint16(offset, DB_CELL, true)
  }
  return excessOffsets.length > 0 ? head : null
}
