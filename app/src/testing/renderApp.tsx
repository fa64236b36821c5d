import type { Role } from "@matula/domain/access/roles"
import type { SessionMembership } from "@matula/domain/auth/schemas"
import { act, render } from "@testing-library/react-native"
import { App } from "App"
import { createRuntime } from "createRuntime"
import type { PushMessage } from "services/events/PushGateway"
import { signIn } from "store/session/thunks"

import { FakePushGateway } from "../../../dev/app/FakePushGateway"
import { createFakeApi } from "./createFakeApi"
import { createFakeServices, type FakeServices } from "./createFakeServices"
import { buildMembership, buildSession } from "./records"

type RenderOptions = {
  /** Signs in with one membership. Omit both to use the device's session. */
  role?: Role
  memberships?: SessionMembership[]
  api?: ReturnType<typeof createFakeApi>
  services?: FakeServices
}

/** Starts the whole app: its real store, navigation and screens. */
export async function renderApp({
  role,
  memberships = role && [buildMembership(role)],
  api = createFakeApi(),
  services = createFakeServices(),
}: RenderOptions = {}) {
  const pushGateway = new FakePushGateway()
  const runtime = createRuntime({
    apiUrl: "https://matula.example/api",
    platformServices: services,
    pushGateway,
  })
  await jest.advanceTimersByTimeAsync(0)
  await runtime.ready
  if (memberships) {
    const session = buildSession(memberships)
    api.onGet("/auth/session").reply(200, session)
    await runtime.store.dispatch(signIn({ ...session, token: "session-token" }))
  }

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

  return {
    api,
    services,
    pushGateway,
    store: runtime.store,
    emitMessages,
    closeApp,
  }
}

/** Advances Jest's fake clock, and renders what that causes. */
export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds))
}
