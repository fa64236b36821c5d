import { matchAny } from "../database/conditions"
import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

type RatingKey = { companyId: string; userId: string; ratingId: string }

/** Attaches uploads of the rating's author, in the order of `mediaIds`. */
export async function attachPhotos(
  transaction: Database,
  ratingKey: RatingKey,
  mediaIds: string[]
): Promise<void> {
  if (mediaIds.length === 0) {
    return
  }
  const uploads = await transaction
    .selectFrom("media")
    .select(["id", "expiresAt"])
    .where(matchAny("media.id", mediaIds))
    .where("userId", "=", ratingKey.userId)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute()

  const unknownIds = mediaIds.filter(
    (mediaId) => !uploads.some((upload) => upload.id === mediaId)
  )
  if (unknownIds.length > 0) {
    throw new ApiError("unknown_photos", { mediaIds: unknownIds })
  }
  const attachedIds = uploads
    .filter((upload) => upload.expiresAt === null)
    .map((upload) => upload.id)
  if (attachedIds.length > 0) {
    throw new ApiError("photos_already_attached", { mediaIds: attachedIds })
  }

  await transaction
    .updateTable("media")
    .set({ expiresAt: null })
    .where(matchAny("media.id", mediaIds))
    .execute()
  await transaction
    .insertInto("ratingPhotos")
    .values(
      mediaIds.map((mediaId, sortIndex) => ({
        ...ratingKey,
        mediaId,
        sortIndex,
      }))
    )
    .execute()
}
