import { MAX_PHOTO_PIXELS } from "@matula/domain/limits"
import {
  MAX_PHOTO_EDGE_PIXELS,
  PHOTO_QUALITY_PERCENT,
} from "@matula/domain/media/encoding"
import sharp from "sharp"

import { ApiError } from "../http/ApiError"

const ACCEPTED_FORMATS = ["jpeg", "png", "webp"]
const THUMBNAIL_EDGE_PIXELS = 320

export type EncodedPhoto = {
  photo: Buffer
  thumbnail: Buffer
  width: number
  height: number
}

/**
 * Disables the decoders of other formats, so that they never parse an upload's
 * header. It affects the whole process, so the entry point calls it.
 */
export function restrictImageDecoders(): void {
  sharp.block({ operation: ["VipsForeignLoad"] })
  sharp.unblock({
    operation: [
      "VipsForeignLoadJpegBuffer",
      "VipsForeignLoadPngBuffer",
      "VipsForeignLoadWebpBuffer",
    ],
  })
}

function throwUnreadableError(cause: unknown): never {
  throw new ApiError("photo_unreadable", {}, { cause })
}

/** Returns an upright JPEG and its square thumbnail, both without metadata. */
export async function encodePhoto(file: Buffer): Promise<EncodedPhoto> {
  if (file.length === 0) {
    throw new ApiError("photo_empty", {})
  }
  // The default `failOn` also refuses the harmless warnings that the JPEG files
  // of some phones cause. The pixel limit is checked below, from the header.
  const image = sharp(file, { failOn: "error", limitInputPixels: false })
  const { format, width, height } = await image
    .metadata()
    .catch(throwUnreadableError)
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new ApiError("photo_unreadable", {})
  }
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError("photo_resolution_too_high", { width, height })
  }

  const { data: photo, info } = await image
    .autoOrient()
    .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, {
      fit: "inside",
      withoutEnlargement: true,
    })
    .flatten({ background: "white" })
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableError)
  const thumbnail = await sharp(photo)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS)
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer()
  return { photo, thumbnail, width: info.width, height: info.height }
}
