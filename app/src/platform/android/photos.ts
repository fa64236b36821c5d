import { launchImageLibrary } from "react-native-image-picker"

import type { Photos, PickedPhoto } from "../Photos"
import { camera } from "./camera"
import { deletePhoto, getUploadPart, saveCompressedCopy } from "./photoFiles"

/** Opens Android's photo picker, which needs no permission. */
async function pickFromGallery(maxCount: number): Promise<PickedPhoto[]> {
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await launchImageLibrary({ mediaType: "photo", selectionLimit: maxCount })
  if (errorCode) {
    throw new Error(`launchImageLibrary failed: ${errorCode}, ${errorMessage}`)
  }
  return assets.map(({ uri = "", fileName, fileSize }) => ({
    fileName,
    byteCount: fileSize,
    saveCompressedCopy: () => saveCompressedCopy(uri),
  }))
}

export const photos: Photos = {
  camera,
  pickFromGallery,
  getUploadPart,
  deletePhoto,
}
