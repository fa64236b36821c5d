import { writeFile } from "@dr.pogodin/react-native-fs"
import { NativeModules } from "react-native"

import type { Sharing } from "../../Sharing"

jest.mock("@dr.pogodin/react-native-fs", () => ({
  CachesDirectoryPath: "/data/user/0/br.com.matula/cache",
  writeFile: jest.fn(),
}))

// The share library's own JavaScript runs; only its native module is replaced.
const openChooser = jest.fn()
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: openChooser,
}
const { sharing } = jest.requireActual<{ sharing: Sharing }>("../sharing")

const FILE_PATH = "/data/user/0/br.com.matula/cache/romaneio-1042.pdf"

const file = {
  fileName: "romaneio-1042.pdf",
  mimeType: "application/pdf",
  bytes: new Uint8Array([0x25, 0x50, 0x44, 0x46, 0xff, 0x00]).buffer,
}

beforeEach(() => {
  jest.mocked(writeFile).mockReset()
  openChooser.mockReset().mockResolvedValue({ success: true, message: "OK" })
})

it("writes the file's bytes to the cache directory", async () => {
  await sharing.shareFile(file)

  expect(writeFile).toHaveBeenCalledWith(FILE_PATH, "JVBERv8A", "base64")
})

it("opens the share sheet with the written file", async () => {
  await sharing.shareFile(file)

  expect(openChooser).toHaveBeenCalledWith(
    expect.objectContaining({
      url: `file://${FILE_PATH}`,
      type: "application/pdf",
    })
  )
})

it("opens the share sheet with a text", async () => {
  await sharing.shareText("Pedido nº 1042")

  expect(openChooser).toHaveBeenCalledWith(
    expect.objectContaining({ message: "Pedido nº 1042" })
  )
})

it("resolves when the user closes the share sheet", async () => {
  openChooser.mockResolvedValue({ success: false, message: "CANCELED" })

  await expect(sharing.shareFile(file)).resolves.toBeUndefined()
  await expect(sharing.shareText("Pedido")).resolves.toBe("shared")
})

it("rejects without opening the share sheet when the write fails", async () => {
  jest.mocked(writeFile).mockRejectedValue(new Error("ENOSPC"))

  await expect(sharing.shareFile(file)).rejects.toThrow("ENOSPC")
  expect(openChooser).not.toHaveBeenCalled()
})

it("rejects when the share sheet cannot open", async () => {
  openChooser.mockRejectedValue(new Error("not_available"))

  await expect(sharing.shareText("Pedido")).rejects.toThrow("not_available")
})
