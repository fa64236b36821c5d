import type { FilePicker } from "../FilePicker"

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const input = document.createElement("input")
    input.type = "file"
    input.accept = ".xlsx,.xls,.ods"
    input.hidden = true
    // Safari sends no event to an input that is outside the document.
    document.body.append(input)
    await new Promise((resolve) => {
      input.addEventListener("change", resolve)
      input.addEventListener("cancel", resolve)
      input.click()
    })
    input.remove()

    const file = input.files?.[0]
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
