import type { Rating } from "@matula/domain/ratings/schemas"
import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import { startSession } from "store/session/slice"

type SeenRatingsState = {
  /** The `createdAt` of the latest rating that the Feedback tab has shown. */
  latestByCompany: Record<string, string>
}

const initialState: SeenRatingsState = { latestByCompany: {} }

export function isRatingSeen(state: SeenRatingsState, rating: Rating): boolean {
  const latestSeen = state.latestByCompany[rating.order.companyId]
  return latestSeen !== undefined && rating.createdAt <= latestSeen
}

export const seenRatingsSlice = createSlice({
  name: "seenRatings",
  initialState,
  reducers: {
    markRatingsSeen(state, { payload: ratings }: PayloadAction<Rating[]>) {
      for (const rating of ratings) {
        if (!isRatingSeen(state, rating)) {
          state.latestByCompany[rating.order.companyId] = rating.createdAt
        }
      }
    },
  },
  extraReducers: (builder) => {
    builder.addCase(startSession, () => initialState)
  },
})

export const { markRatingsSeen } = seenRatingsSlice.actions
