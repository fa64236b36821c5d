import type { CriterionCode } from "@matula/domain/ratings/criteria"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import pickBy from "lodash/pickBy"
import type { LocalPhoto } from "platform/Photos"
import { endSession } from "store/session/slice"

/** `mediaId` is null until the photo is uploaded. */
export type DraftPhoto = LocalPhoto & { mediaId: string | null }

export type RatingDraft = {
  /** Whether each answered criterion is compliant. */
  answers: Partial<Record<CriterionCode, boolean>>
  comments: Partial<Record<CriterionCode, string>>
  photos: DraftPhoto[]
  note: string
}

// Only its author rates an order, so `orderId` identifies a draft.
type RatingDraftsState = {
  byOrderId: Record<string, { userId: string; draft: RatingDraft }>
}

const EMPTY_DRAFT: RatingDraft = {
  answers: {},
  comments: {},
  photos: [],
  note: "",
}

const initialState: RatingDraftsState = { byOrderId: {} }

export const ratingDraftsSlice = createSlice({
  name: "ratingDrafts",
  initialState,
  reducers: {
    saveRatingDraft(
      state,
      {
        payload: { orderId, ...entry },
      }: PayloadAction<{ orderId: string; userId: string; draft: RatingDraft }>
    ) {
      state.byOrderId[orderId] = entry
    },
    deleteRatingDraft(state, { payload: orderId }: PayloadAction<string>) {
      delete state.byOrderId[orderId]
    },
  },
  extraReducers: (builder) => {
    builder.addCase(endSession, (state, { payload }) => {
      state.byOrderId = pickBy(
        state.byOrderId,
        ({ userId }) => userId !== payload.userId
      )
    })
  },
  selectors: {
    selectRatingDraft: (state, orderId: string): RatingDraft =>
      state.byOrderId[orderId]?.draft ?? EMPTY_DRAFT,
    selectHasRatingDraft: (state, orderId: string): boolean =>
      orderId in state.byOrderId,
    selectRatingDraftCount: (state, userId: string): number =>
      Object.values(state.byOrderId).filter((entry) => entry.userId === userId)
        .length,
  },
})

export const { saveRatingDraft, deleteRatingDraft } = ratingDraftsSlice.actions
export const {
  selectRatingDraft,
  selectHasRatingDraft,
  selectRatingDraftCount,
} = ratingDraftsSlice.selectors
