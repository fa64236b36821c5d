import type { FilePicker } from "../FilePicker"
import { openFileInput } from "./openFileInput"

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file] = await openFileInput({ accept: ".xlsx,.xls,.ods" })
    if (!file) {
      return null
    }
    return {
      name: file.name,
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    }
  },
}
