export type PickedFile = {
  /** Some Android document providers report no name or no size. */
  name: string | null
  sizeBytes: number | null
  readBytes: () => Promise<Uint8Array>
}

export type FilePicker = {
  /** Resolves with null when the user closes the picker. */
  pickSpreadsheet: () => Promise<PickedFile | null>
}
