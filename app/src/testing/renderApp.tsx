import { act, render } from "@testing-library/react-native"
import { App } from "App"
import type { PushMessage } from "services/events/PushGateway"

import { FakePushGateway } from "../../../dev/app/FakePushGateway"
import { type StartOptions, startRuntime } from "./startRuntime"

/** Starts the whole app: its real store, navigation and screens. */
export async function renderApp(options: StartOptions = {}) {
  const pushGateway = new FakePushGateway()
  const { runtime, store, api, services } = await startRuntime(
    options,
    pushGateway
  )

  const { unmount } = render(<App runtime={runtime} />)
  await advanceTime(100)

  async function emitMessages(...messages: PushMessage[]) {
    act(() => pushGateway.emitMessages(...messages))
    await advanceTime(100)
  }

  /** Lets pending storage writes finish, then ends the process. */
  async function closeApp() {
    await advanceTime(5000)
    unmount()
    jest.clearAllTimers()
  }

  return { api, services, pushGateway, store, emitMessages, closeApp }
}

/** Advances Jest's fake clock, and renders what that causes. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds))
}
