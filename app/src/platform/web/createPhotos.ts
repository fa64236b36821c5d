import { MAX_PHOTO_EDGE_PIXELS } from "@matula/domain/media/encoding"
import { fromByteArray } from "base64-js"
import uuid from "react-native-uuid"

import type { LocalPhoto, Photos, PickedPhoto } from "../Photos"
import { compressImage } from "./compressImage"
import { type FileInputOptions, openFileInput } from "./openFileInput"

const PREVIEW_EDGE_PIXELS = 320

/**
 * A photo stays in memory, since six would exceed the `localStorage` quota. Its
 * preview is a small data URI, which survives a reload with the draft.
 */
export function createPhotos(): Photos {
  const blobsById = new Map<string, Blob>()

  async function saveCompressedCopy(file: File): Promise<LocalPhoto> {
    // Rejects a truncated file, which the compressor's <img> would draw in part.
    const bitmap = await createImageBitmap(file)
    bitmap.close()

    const photo = await compressImage(file, MAX_PHOTO_EDGE_PIXELS)
    const preview = await compressImage(photo, PREVIEW_EDGE_PIXELS)
    const base64 = fromByteArray(new Uint8Array(await preview.arrayBuffer()))
    const id = uuid.v4()
    blobsById.set(id, photo)
    return { id, previewUri: `data:image/jpeg;base64,${base64}` }
  }

  async function pickPhotos(options: FileInputOptions): Promise<PickedPhoto[]> {
    const files = await openFileInput({ accept: "image/*", ...options })
    return files.map((file) => ({
      fileName: file.name,
      byteCount: file.size,
      saveCompressedCopy: () => saveCompressedCopy(file),
    }))
  }

  return {
    camera: {
      kind: "system",
      takePhoto: () => pickPhotos({ capture: "environment" }),
    },
    pickFromGallery: (maxCount) => pickPhotos({ multiple: maxCount > 1 }),
    getUploadPart: async (photoId) => blobsById.get(photoId) ?? null,
    async deletePhoto(photoId) {
      blobsById.delete(photoId)
    },
  }
}
