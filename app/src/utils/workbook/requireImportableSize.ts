import { MAX_IMPORT_BYTES } from "@matula/domain/limits"

import { WorkbookError } from "./WorkbookError"

export function requireImportableSize(sizeBytes: number): void {
  if (sizeBytes > MAX_IMPORT_BYTES) {
    throw new WorkbookError({ code: "file_too_large" })
  }
}
