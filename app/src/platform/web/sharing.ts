import copyToClipboard from "copy-to-clipboard"

import type { Sharing } from "../Sharing"

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    const link = document.createElement("a")
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }))
    link.download = fileName
    link.click()
    URL.revokeObjectURL(link.href)
  },
  async shareText(text) {
    if (typeof navigator.share !== "function") {
      // `navigator.clipboard` is undefined over plain HTTP.
      if (!(await copyToClipboard(text))) {
        throw new Error("The browser refused to write text to the clipboard")
      }
      return "copied"
    }
    try {
      await navigator.share({ text })
    } catch (error) {
      const isDismissed =
        error instanceof DOMException && error.name === "AbortError"
      if (!isDismissed) {
        throw error
      }
    }
    return "shared"
  },
}
