import { CachesDirectoryPath, writeFile } from "@dr.pogodin/react-native-fs"
import { fromByteArray } from "base64-js"
import Share from "react-native-share"

import type { Sharing } from "../Sharing"

export const sharing: Sharing = {
  async shareFile({ fileName, mimeType, bytes }) {
    // The share library's FileProvider exposes the cache directory.
    const path = `${CachesDirectoryPath}/${fileName}`
    await writeFile(path, fromByteArray(new Uint8Array(bytes)), "base64")
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    })
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false })
    return "shared"
  },
}
