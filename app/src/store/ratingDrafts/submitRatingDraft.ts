import { CRITERION_CODES } from "@matula/domain/ratings/criteria"
import {
  type RatingSubmission,
  ratingSubmissionSchema,
} from "@matula/domain/ratings/schemas"
import { cacheRating } from "services/api/cacheRating"
import { ratingsApi } from "services/api/ratings"
import { hasErrorCode } from "services/http/errors"
import type { AppThunk } from "store/createStore"

import { deleteRatingDraft, type RatingDraft, selectRatingDraft } from "./slice"
import { updateRatingDraft } from "./updateRatingDraft"
import { queueDraftUploads } from "./uploadDraftPhotos"

export type RatingOutcome =
  | { kind: "sent" | "alreadyRated" }
  /** An upload failed or a field is invalid; the form shows which. */
  | { kind: "incomplete" }
  /** The device has no network, so no request was made. */
  | { kind: "offline" }
  | { kind: "failed"; error: unknown }

/** Returns undefined while an answer is missing or a text is too long. */
export function parseRatingDraft(
  draft: RatingDraft
): RatingSubmission | undefined {
  return ratingSubmissionSchema.safeParse({
    criteria: CRITERION_CODES.map((code) => ({
      code,
      compliant: draft.answers[code],
      comment: draft.comments[code],
    })),
    note: draft.note,
    mediaIds: draft.photos.flatMap(({ mediaId }) => mediaId ?? []),
  }).data
}

function clearMediaIds(orderId: string, mediaIds: string[]): AppThunk<void> {
  return updateRatingDraft(orderId, (draft) => {
    for (const photo of draft.photos) {
      if (photo.mediaId !== null && mediaIds.includes(photo.mediaId)) {
        photo.mediaId = null
      }
    }
  })
}

function attemptSubmission(orderId: string): AppThunk<Promise<RatingOutcome>> {
  return async (dispatch, getState) => {
    await dispatch(queueDraftUploads(orderId))
    const draft = selectRatingDraft(getState(), orderId)
    const submission = parseRatingDraft(draft)
    if (!submission || submission.mediaIds.length < draft.photos.length) {
      return { kind: "incomplete" }
    }

    const { data: rating, error } = await dispatch(
      ratingsApi.endpoints.submitRating.initiate(
        { orderId, ...submission },
        { track: false }
      )
    )
    if (rating) {
      dispatch(cacheRating(rating))
    } else if (!hasErrorCode(error, "order_already_rated")) {
      return { kind: "failed", error }
    }
    dispatch(deleteRatingDraft(orderId))
    return { kind: rating ? "sent" : "alreadyRated" }
  }
}

/** Uploads the remaining photos, then sends the rating. */
export function submitRatingDraft(
  orderId: string
): AppThunk<Promise<RatingOutcome>> {
  return async (dispatch, getState) => {
    if (!getState().connection.hasNetwork) {
      return { kind: "offline" }
    }
    const outcome = await dispatch(attemptSubmission(orderId))
    // The uploads of an old draft have expired, but the device has the photos.
    if (
      outcome.kind === "failed" &&
      hasErrorCode(outcome.error, "unknown_photos")
    ) {
      dispatch(clearMediaIds(orderId, outcome.error.details.mediaIds))
      return dispatch(attemptSubmission(orderId))
    }
    return outcome
  }
}
