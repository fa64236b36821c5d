import type { Photos, PickedPhoto } from "platform/Photos"

/** A file that compresses to a local photo whose id is `fileName`. */
export function buildPickedPhoto(
  fileName: string,
  overrides?: Partial<PickedPhoto>
): PickedPhoto {
  return {
    fileName,
    byteCount: 2_000_000,
    saveCompressedCopy: async () => ({
      id: fileName,
      previewUri: `file:///${fileName}`,
    }),
    ...overrides,
  }
}

/** The content of an uploaded photo is its id. */
export function createFakePhotos(): Photos {
  return {
    camera: { kind: "system", takePhoto: jest.fn(async () => []) },
    pickFromGallery: jest.fn(async () => []),
    getUploadPart: jest.fn(async (photoId) => new Blob([photoId])),
    deletePhoto: jest.fn(),
  }
}
