export type FilePicker = Record<string, never>
