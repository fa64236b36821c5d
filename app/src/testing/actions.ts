import { act, fireEvent, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, Modal } from "react-native"

import { advanceTime } from "./renderApp"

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

/** Android sends the back button to the top modal, or else to the activity. */
export async function pressHardwareBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1)
  if (modal) {
    fireEvent(modal, "requestClose")
  } else {
    act(() => DeviceEventEmitter.emit("hardwareBackPress"))
  }
  await advanceTime(100)
}
