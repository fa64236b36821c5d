import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

const initialState = {
  hasNetwork: true,
  isServerReachable: true,
  isFeedConnected: false,
}

export const connectionSlice = createSlice({
  name: "connection",
  initialState,
  reducers: {
    updateConnection(
      state,
      action: PayloadAction<Partial<typeof initialState>>
    ) {
      Object.assign(state, action.payload)
    },
  },
  selectors: {
    selectIsOffline: (state) => !state.hasNetwork || !state.isServerReachable,
  },
})

export const { updateConnection } = connectionSlice.actions
export const { selectIsOffline } = connectionSlice.selectors
