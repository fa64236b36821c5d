import { CFB } from "xlsx"

import { WorkbookError } from "../WorkbookError"

type Entry = { content: ArrayLike<number>; size: number }

/** Returns the workbook stream of a Compound File, the container of an .xls. */
export function extractWorkbookStream(bytes: Uint8Array): ArrayLike<number> {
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
