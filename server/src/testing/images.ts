import sharp from "sharp"

/** A noisy image, so that most of an encoded file is pixel data. */
export function createImage(width = 120, height = 90) {
  const noise = { type: "gaussian", mean: 128, sigma: 30 } as const
  return sharp({
    create: { width, height, channels: 3, background: "gray", noise },
  })
}

/**
 * A phone's portrait photo: 400 × 300 stored pixels, an EXIF rotation and a GPS
 * position. When upright, its top half is red and its bottom half is blue.
 */
export function createPortraitJpeg() {
  return sharp({
    create: { width: 200, height: 300, channels: 3, background: "red" },
  })
    .extend({ right: 200, background: "blue" })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "S", GPSLatitude: "10/1 11/1 0/1" },
    })
    .jpeg()
    .toBuffer()
}

export function truncateFile(file: Buffer) {
  return file.subarray(0, Math.floor(file.length / 2))
}

/** The size, the EXIF block and the colour of the top right pixel of an image. */
export async function inspectImage(file: Buffer) {
  const { format, width, height, exif } = await sharp(file).metadata()
  const [red = 0, , blue = 0] = await sharp(file)
    .extract({ left: width - 1, top: 0, width: 1, height: 1 })
    .raw()
    .toBuffer()
  const topRightColor = red > blue ? "red" : "blue"
  return { format, width, height, exif, topRightColor }
}
