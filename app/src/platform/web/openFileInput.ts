export type FileInputOptions = {
  accept?: string
  multiple?: boolean
  /** Opens the camera on a phone. */
  capture?: "environment"
}

/** Opens the browser's file chooser. Resolves with no files when cancelled. */
export function openFileInput({
  accept = "",
  multiple = false,
  capture,
}: FileInputOptions): Promise<File[]> {
  const input = document.createElement("input")
  Object.assign(input, { type: "file", accept, multiple, hidden: true })
  if (capture) {
    // Desktop browsers do not reflect a `capture` property.
    input.setAttribute("capture", capture)
  }
  // Safari sends no event to an input outside the document.
  document.body.append(input)

  return new Promise<File[]>((resolve) => {
    input.addEventListener("change", () => resolve([...(input.files ?? [])]))
    input.addEventListener("cancel", () => resolve([]))
    input.click()
  }).finally(() => input.remove())
}
