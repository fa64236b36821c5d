import range from "lodash/range"
import { CFB } from "xlsx"

import { WorkbookError } from "../WorkbookError"
import { isZeroed } from "./isZeroed"

type Entry = { content: ArrayLike<number>; size: number }

// Offsets in the header, from [MS-CFB].
const SECTOR_SHIFT_OFFSET = 30
const FAT_SECTOR_INDEX_OFFSETS = range(76, 512, 4)

/** The xlsx library follows a zeroed sector chain until it runs out of memory. */
function hasZeroedFatSector(bytes: Uint8Array): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
  const sectorSize = 2 ** view.getUint16(SECTOR_SHIFT_OFFSET, true)
  return FAT_SECTOR_INDEX_OFFSETS.map((offset) =>
    view.getInt32(offset, true)
  ).some((index) => index >= 0 && isZeroed(bytes, (index + 1) * sectorSize))
}

/** Returns the workbook stream of a Compound File, the container of an .xls. */
export function extractWorkbookStream(bytes: Uint8Array): ArrayLike<number> {
  if (hasZeroedFatSector(bytes)) {
    throw new WorkbookError({ code: "damaged_file" })
  }
  const container: { FileIndex: Entry[] } = CFB.parse(bytes)
  // A password-protected .xlsx is a Compound File too.
  if (CFB.find(container, "/EncryptedPackage")) {
    throw new WorkbookError({ code: "password_protected" })
  }
  const entry: Entry | null =
    CFB.find(container, "/Workbook") ?? CFB.find(container, "/Book")
  if (!entry && container.FileIndex.some(({ size }) => size > 0)) {
    throw new WorkbookError({ code: "unsupported_format" })
  }
  if (!entry || entry.content.length < entry.size) {
    throw new WorkbookError({ code: "damaged_file" })
  }
  return entry.content
}
