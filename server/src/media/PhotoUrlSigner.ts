import { createHmac, timingSafeEqual } from "node:crypto"

import type { Photo, PhotoQuery } from "@matula/domain/media/schemas"
import { secondsInHour } from "date-fns/constants"
import { getUnixTime } from "date-fns/getUnixTime"

import type { Clock } from "../clock"
import { ApiError } from "../http/ApiError"

// A photo keeps one URL during a window, so a refetch hits the image cache.
// That URL expires at the end of the following window.
const WINDOW_SECONDS = 12 * secondsInHour

export type StoredPhoto = Omit<Photo, "url" | "thumbnailUrl">

export class PhotoUrlSigner {
  constructor(
    private readonly secretKey: string,
    private readonly clock: Clock
  ) {}

  addUrls(photo: StoredPhoto): Photo {
    const windowIndex = Math.floor(
      getUnixTime(this.clock.now()) / WINDOW_SECONDS
    )
    const expires = String((windowIndex + 2) * WINDOW_SECONDS)
    const signature = this.createSignature(photo.mediaId, expires)
    const url = `/api/media/${photo.mediaId}?expires=${expires}&signature=${signature}`
    return { ...photo, url, thumbnailUrl: `${url}&variant=thumbnail` }
  }

  /** Refuses an altered or expired URL. Returns its remaining seconds. */
  verifyUrl(mediaId: string, { expires, signature }: PhotoQuery): number {
    const received = Buffer.from(signature)
    const expected = Buffer.from(this.createSignature(mediaId, expires))
    const isAuthentic =
      received.length === expected.length && timingSafeEqual(received, expected)
    const remainingSeconds = Number(expires) - getUnixTime(this.clock.now())
    if (!isAuthentic || remainingSeconds <= 0) {
      throw new ApiError("invalid_photo_url", {})
    }
    return remainingSeconds
  }

  private createSignature(mediaId: string, expires: string): string {
    return createHmac("sha256", this.secretKey)
      .update(`photo:${mediaId}:${expires}`)
      .digest("hex")
  }
}
