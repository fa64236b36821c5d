import { PHOTO_QUALITY_PERCENT } from "@matula/domain/media/encoding"
import Compressor from "compressorjs"

/** Returns a JPEG whose longer edge has at most `maxEdgePixels`. */
export function compressImage(
  image: Blob,
  maxEdgePixels: number
): Promise<Blob> {
  // Compressor.js takes the output format from the blob's type, which came from
  // the file's name. The browser decodes by content whatever that type is.
  const input = new Blob([image], { type: "image/jpeg" })
  return new Promise((resolve, reject) => {
    new Compressor(input, {
      maxWidth: maxEdgePixels,
      maxHeight: maxEdgePixels,
      quality: PHOTO_QUALITY_PERCENT / 100,
      // The browser applies the EXIF orientation.
      checkOrientation: false,
      // Re-encodes even an image that is already small.
      strict: false,
      success: resolve,
      error: reject,
    })
  })
}
