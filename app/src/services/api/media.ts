import type { Photo } from "@matula/domain/media/schemas"

import { api } from "./api"

/** Enough for a compressed photo at about 1 kB per second. */
const UPLOAD_TIMEOUT_MS = 300_000

type PhotoUploadRequest = {
  file: Blob
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (progress: number) => void
}

export const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    uploadPhoto: build.mutation<Photo, PhotoUploadRequest>({
      query: ({ file, onProgress }) => {
        const data = new FormData()
        data.append("file", file)
        return {
          method: "POST",
          url: "/media",
          data,
          headers: { "Content-Type": "multipart/form-data" },
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) => onProgress(progress),
        }
      },
    }),
    deleteUpload: build.mutation<null, string>({
      query: (mediaId) => ({ method: "DELETE", url: `/media/${mediaId}` }),
    }),
  }),
})
