import type { Readable } from "node:stream"

import { toSearchKey } from "@matula/domain/text/search"
import type { FastifyReply } from "fastify"

export type Attachment = {
  /** With its extension. Any text is safe: see `toSafeFileName`. */
  fileName: string
  contentType: string
  body: Buffer | Readable
}

/** "Medição 01/2027.csv" → "medicao-01-2027.csv": valid in a header or a path. */
function toSafeFileName(fileName: string): string {
  return toSearchKey(fileName)
    .replace(/[^\w.]+/g, "-")
    .replace(/^[.-]+/, "")
}

export function sendAttachment(
  reply: FastifyReply,
  { fileName, contentType, body }: Attachment
): FastifyReply {
  return reply
    .type(contentType)
    .header(
      "Content-Disposition",
      `attachment; filename="${toSafeFileName(fileName)}"`
    )
    .send(body)
}
