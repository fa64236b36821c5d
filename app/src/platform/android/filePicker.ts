import type { FilePicker } from "../FilePicker"

export const filePicker: FilePicker = {}
