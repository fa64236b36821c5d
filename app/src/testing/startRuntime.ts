import type { Role } from "@matula/domain/access/roles"
import type { SessionMembership } from "@matula/domain/auth/schemas"
import { createRuntime } from "createRuntime"
import { AppState, type AppStateStatus } from "react-native"
import type { PushGateway } from "services/events/PushGateway"
import { signIn } from "store/session/thunks"

import { createFakeApi } from "./createFakeApi"
import { createFakeServices, type FakeServices } from "./createFakeServices"
import { buildMembership, buildSession } from "./records"

export type StartOptions = {
  /** Signs in with one membership. Omit both to use the device's session. */
  role?: Role
  memberships?: SessionMembership[]
  api?: ReturnType<typeof createFakeApi>
  services?: FakeServices
}

/** Starts the process without its screens, as the foreground service keeps it. */
export async function startRuntime(
  {
    role,
    memberships = role && [buildMembership(role)],
    api = createFakeApi(),
    services = createFakeServices(),
  }: StartOptions,
  pushGateway?: PushGateway
) {
  // Forgets the listeners of earlier processes.
  jest.mocked(AppState.addEventListener).mockClear()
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
  return { runtime, store: runtime.store, api, services }
}

export function emitAppState(appState: AppStateStatus) {
  const subscriptions = [...jest.mocked(AppState.addEventListener).mock.calls]
  subscriptions.forEach(([, listener]) => listener(appState))
}
