import { createSlice, type PayloadAction } from "@reduxjs/toolkit"
import uuid from "react-native-uuid"
import { startSession } from "store/session/slice"

const MAX_REMEMBERED_NOTIFICATIONS = 1000

type DeviceState = {
  deviceId: string
  shownNotificationIds: string[]
  /** The user turned the foreground service off. */
  isServicePaused: boolean
  /** A pressed notification's order, until it is opened. Not persisted. */
  requestedOrderId: string | null
}

export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({
    deviceId: uuid.v4(),
    shownNotificationIds: [],
    isServicePaused: false,
    requestedOrderId: null,
  }),
  reducers: {
    markNotificationShown(state, action: PayloadAction<string>) {
      state.shownNotificationIds = [
        ...state.shownNotificationIds,
        action.payload,
      ].slice(-MAX_REMEMBERED_NOTIFICATIONS)
    },
    setServicePaused(state, action: PayloadAction<boolean>) {
      state.isServicePaused = action.payload
    },
    setRequestedOrder(state, action: PayloadAction<string | null>) {
      state.requestedOrderId = action.payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(startSession, (state) => {
      state.shownNotificationIds = []
      state.isServicePaused = false
    })
  },
})

export const { markNotificationShown, setServicePaused, setRequestedOrder } =
  deviceSlice.actions
