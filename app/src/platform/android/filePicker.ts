import { readFile } from "@dr.pogodin/react-native-fs"
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from "@react-native-documents/picker"
import { toByteArray } from "base64-js"

import type { FilePicker } from "../FilePicker"

const SPREADSHEET_MIME_TYPES = [
  types.xlsx,
  types.xls,
  "application/vnd.oasis.opendocument.spreadsheet",
  // A download keeps the type that its server declared, which is often this one.
  "application/octet-stream",
]

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    try {
      const [{ uri, name, size }] = await pick({ type: SPREADSHEET_MIME_TYPES })
      return {
        name,
        sizeBytes: size,
        // Reading the content:// URI leaves no copy of the staff list on disk.
        readBytes: async () => toByteArray(await readFile(uri, "base64")),
      }
    } catch (error) {
      // IN_PROGRESS answers a second tap while the first one's picker opens.
      const code = isErrorWithCode(error) && error.code
      if (
        code === errorCodes.OPERATION_CANCELED ||
        code === errorCodes.IN_PROGRESS
      ) {
        return null
      }
      throw error
    }
  },
}
