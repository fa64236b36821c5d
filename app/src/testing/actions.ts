import { act, fireEvent, screen } from "@testing-library/react-native"
import type { NotificationTarget } from "platform/Notifications"
import { DeviceEventEmitter, Modal } from "react-native"

import type { FakeServices } from "./createFakeServices"
import { advanceTime } from "./renderApp"
import { emitAppState } from "./startRuntime"

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }))
  await advanceTime(100)
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name)
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text)
  await advanceTime(100)
}

export async function pressNotification(
  { notifications }: FakeServices,
  target: NotificationTarget
) {
  const [handlePress] = notifications.setPressHandler.mock.lastCall
  await act(async () => handlePress(target))
  await advanceTime(100)
}

export async function returnToForeground() {
  await act(async () => emitAppState("active"))
  await advanceTime(100)
}

/** Android sends the back button to the top modal, or else to the activity. */
export async function pressHardwareBack() {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({ props }) => props.visible)
  if (modal) {
    fireEvent(modal, "requestClose")
  } else {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"))
  }
  await advanceTime(100)
}
