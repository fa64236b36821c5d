import type { PhotoQuery } from "@matula/domain/media/schemas"

import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

/** Takes no scope: the caller has verified the URL's signature instead. */
export async function getPhotoContent(
  db: Database,
  mediaId: string,
  variant: PhotoQuery["variant"]
): Promise<Buffer> {
  const media = await db
    .selectFrom("media")
    .select(({ ref }) => ref(variant).as("content"))
    .where("id", "=", mediaId)
    .executeTakeFirst()
  if (!media) {
    throw new ApiError("not_found", { resource: "media", id: mediaId })
  }
  return media.content
}
