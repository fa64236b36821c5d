import { MAX_PHOTO_BYTES } from "@matula/domain/limits"
import type { FastifyRequest } from "fastify"

import { ApiError } from "../http/ApiError"

// Text fields are ignored, but the parser keeps them in memory.
const limits = { fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 1024 }

async function readFileField(
  request: FastifyRequest
): Promise<Buffer | undefined> {
  try {
    const part = await request.file({ limits })
    return part?.fieldname === "file" ? await part.toBuffer() : undefined
  } catch (cause) {
    const { RequestFileTooLargeError } = request.server.multipartErrors
    throw cause instanceof RequestFileTooLargeError
      ? new ApiError("photo_too_large", {})
      : new ApiError("malformed_request", { reason: "multipart" }, { cause })
  }
}

/** Returns the content of the multipart field `file`. */
export async function readUploadedFile(
  request: FastifyRequest
): Promise<Buffer> {
  const file = await readFileField(request)
  if (!file) {
    throw new ApiError("photo_missing", {})
  }
  return file
}
