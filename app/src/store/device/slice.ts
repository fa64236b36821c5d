import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import uuid from "react-native-uuid"
import { startSession } from "store/session/slice"

const MAX_REMEMBERED_NOTIFICATIONS = 1000

type DeviceState = { deviceId: string; shownNotificationIds: string[] }

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    deviceId: uuid.v4(),
    shownNotificationIds: [],
  }),
  reducers: {
    markNotificationShown(state, action: PayloadAction<string>) {
      state.shownNotificationIds = [
        ...state.shownNotificationIds,
        action.payload,
      ].slice(-MAX_REMEMBERED_NOTIFICATIONS)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(startSession, (state) => {
      state.shownNotificationIds = []
    })
  },
})

export const { markNotificationShown } = deviceSlice.actions
