import "testing/nativeModules"

import { readFile } from "@dr.pogodin/react-native-fs"
import { NativeModules } from "react-native"

import { filePicker } from "../filePicker"

jest.mock("@dr.pogodin/react-native-fs", () => ({ readFile: jest.fn() }))

const pickNatively = jest.mocked(NativeModules.RNDocumentPicker.pick)
const pickedDocument = {
  uri: "content://downloads/7",
  name: "funcionarios.xlsx",
  size: 4,
  nativeType: null,
}

function buildNativeError(code: string) {
  return Object.assign(new Error(code), { code })
}

beforeEach(() => {
  jest.clearAllMocks()
  pickNatively.mockResolvedValue([pickedDocument])
})

it("asks for the spreadsheet MIME types", async () => {
  await filePicker.pickSpreadsheet()

  expect(pickNatively.mock.calls[0][0].type).toEqual([
    "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    "application/vnd.ms-excel",
    "application/vnd.oasis.opendocument.spreadsheet",
    "application/octet-stream",
  ])
})

it("returns the name and size without reading the file", async () => {
  const file = await filePicker.pickSpreadsheet()

  expect(file).toMatchObject({ name: "funcionarios.xlsx", sizeBytes: 4 })
  expect(readFile).not.toHaveBeenCalled()
})

it("reads the bytes from the content URI", async () => {
  jest.mocked(readFile).mockResolvedValue("UEsD/w==")
  const file = await filePicker.pickSpreadsheet()

  expect(await file?.readBytes()).toEqual(Uint8Array.of(0x50, 0x4b, 0x03, 0xff))
  expect(readFile).toHaveBeenCalledWith("content://downloads/7", "base64")
})

it.each(["OPERATION_CANCELED", "ASYNC_OP_IN_PROGRESS"])(
  "resolves with null on %s",
  async (code) => {
    pickNatively.mockRejectedValue(buildNativeError(code))

    expect(await filePicker.pickSpreadsheet()).toBeNull()
  }
)

it("rejects when the device has no document picker", async () => {
  pickNatively.mockRejectedValue(buildNativeError("UNABLE_TO_OPEN_FILE_TYPE"))

  await expect(filePicker.pickSpreadsheet()).rejects.toThrow(
    "UNABLE_TO_OPEN_FILE_TYPE"
  )
})

it("rejects readBytes when the provider cannot open the file", async () => {
  jest.mocked(readFile).mockRejectedValue(buildNativeError("ENOENT"))
  const file = await filePicker.pickSpreadsheet()

  await expect(file?.readBytes()).rejects.toThrow("ENOENT")
})
