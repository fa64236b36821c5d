export function createFakeFilePicker() {
  return {}
}
