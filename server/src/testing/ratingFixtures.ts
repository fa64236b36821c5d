import type { Photo } from "@matula/domain/media/schemas"
import {
  CRITERION_CODES,
  type CriterionCode,
} from "@matula/domain/ratings/criteria"

import { createImage } from "./images"
import { server } from "./testServer"

export function buildCriteria(...nonCompliantCodes: CriterionCode[]) {
  return CRITERION_CODES.map((code) => ({
    code,
    compliant: !nonCompliantCodes.includes(code),
  }))
}

/** Declares `content` as a JPEG file, whatever it is. */
export function uploadFile(
  { token }: { token: string },
  content: Buffer,
  fieldName = "file"
) {
  const body = new FormData()
  const file = new Blob([new Uint8Array(content)], { type: "image/jpeg" })
  body.append(fieldName, file, "foto.jpg")
  const headers = { authorization: `Bearer ${token}` }
  return server.inject({ method: "POST", url: "/api/media", headers, body })
}

export async function uploadTestPhoto(user: { token: string }) {
  const response = await uploadFile(user, await createImage().jpeg().toBuffer())
  return response.json<Photo>()
}
