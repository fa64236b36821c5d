import type { PickedFile } from "platform/FilePicker"

/** The user closes the picker, unless a test resolves it with a file. */
export function createFakeFilePicker() {
  return {
    pickSpreadsheet: jest.fn(async (): Promise<PickedFile | null> => null),
  }
}
