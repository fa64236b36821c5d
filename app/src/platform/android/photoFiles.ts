import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  unlink,
} from "@dr.pogodin/react-native-fs"
import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from "@matula/domain/media/encoding"
import { Image as ImageCompressor } from "react-native-compressor"
import uuid from "react-native-uuid"

import type { LocalPhoto } from "../Photos"

// Not the cache directory, which Android empties when storage is low.
function getPhotoUri(photoId: string): string {
  return `file://${DocumentDirectoryPath}/${photoId}.jpg`
}

async function deleteFile(uri: string): Promise<void> {
  if (await exists(uri)) {
    await unlink(uri)
  }
}

/** `temporaryUri` is the camera's or the picker's cache file; it is deleted. */
export async function saveCompressedCopy(
  temporaryUri: string
): Promise<LocalPhoto> {
  const compressedUri = await ImageCompressor.compress(temporaryUri, {
    compressionMethod: "auto",
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    quality: PHOTO_QUALITY_PERCENT / 100,
  })
  const id = uuid.v4()
  const previewUri = getPhotoUri(id)
  // The compressor returns "file:/path", and `moveFile` strips only "file://".
  await moveFile(compressedUri.replace(/^file:\/+/, "file:///"), previewUri)
  await deleteFile(temporaryUri)
  return { id, previewUri }
}

export async function getUploadPart(photoId: string): Promise<Blob | null> {
  const uri = getPhotoUri(photoId)
  if (!(await exists(uri))) {
    return null
  }
  // React Native's FormData streams a file from such a descriptor.
  return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob
}

export function deletePhoto(photoId: string): Promise<void> {
  return deleteFile(getPhotoUri(photoId))
}
