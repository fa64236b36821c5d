import { AxiosError, type AxiosResponseHeaders } from "axios"
import { Buffer } from "buffer"
import type { SharedFile } from "platform/Sharing"

import { api } from "./api"

// A long export takes minutes on a weak signal.
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000

export type FileRequest = { url: string; params?: object }

type Download = FileRequest & {
  /** `fraction` is undefined for a streamed file, whose size is unknown. */
  onProgress: (fraction: number | undefined) => void
}

/** Returns the file, or the server's error body, which also arrives as bytes. */
function parseFileResponse(
  bytes: ArrayBuffer,
  headers: AxiosResponseHeaders
): unknown {
  const [mimeType = ""] = String(headers["content-type"]).split(";")
  if (mimeType === "application/json") {
    return JSON.parse(Buffer.from(bytes).toString())
  }
  const disposition = String(headers["content-disposition"])
  const fileName = disposition.match(/filename="(.+)"/)?.[1]
  if (!fileName) {
    // A captive portal or a proxy answered in place of the server.
    throw new AxiosError(
      `Expected an attachment, received ${mimeType}`,
      AxiosError.ERR_BAD_RESPONSE
    )
  }
  return { fileName, mimeType, bytes } satisfies SharedFile
}

export const filesApi = api.injectEndpoints({
  endpoints: (build) => ({
    downloadFile: build.mutation<SharedFile, Download>({
      query: ({ url, params, onProgress }) => ({
        url,
        params,
        timeout: DOWNLOAD_TIMEOUT_MS,
        responseType: "arraybuffer",
        transformResponse: parseFileResponse,
        onDownloadProgress: (event) => onProgress(event.progress),
      }),
    }),
  }),
})
