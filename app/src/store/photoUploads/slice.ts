import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

type PhotoUpload =
  /** `progress` runs from 0, while queued, to 1. */
  | { status: "sending"; progress: number }
  | { status: "failed"; message: string }

/** The unfinished uploads, by photo id. */
const initialState: Record<string, PhotoUpload> = {}

export const photoUploadsSlice = createSlice({
  name: "photoUploads",
  initialState,
  reducers: {
    startUpload(state, { payload: photoId }: PayloadAction<string>) {
      state[photoId] = { status: "sending", progress: 0 }
    },
    setUploadProgress(
      state,
      { payload }: PayloadAction<{ photoId: string; progress: number }>
    ) {
      const upload = state[payload.photoId]
      // axios throttles progress events, so the last one can follow a failure.
      if (upload?.status === "sending") {
        upload.progress = payload.progress
      }
    },
    failUpload(
      state,
      { payload }: PayloadAction<{ photoId: string; message: string }>
    ) {
      state[payload.photoId] = { status: "failed", message: payload.message }
    },
    clearUpload(state, { payload: photoId }: PayloadAction<string>) {
      delete state[photoId]
    },
  },
})

export const { startUpload, setUploadProgress, failUpload, clearUpload } =
  photoUploadsSlice.actions
