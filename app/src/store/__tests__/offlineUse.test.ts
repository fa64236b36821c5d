import { act, screen } from "@testing-library/react-native"
import { openReports } from "screens/reports/__tests__/support"
import type { AppStore } from "store/createStore"
import { expireSession } from "store/session/slice"
import { signIn, signOut } from "store/session/thunks"
import { pressButton, pressControl, returnToForeground } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import {
  buildId,
  buildMembership,
  buildOrder,
  buildOrderEvent,
  buildPage,
  buildRoster,
  buildSession,
  buildTeam,
  ids,
} from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

type App = Awaited<ReturnType<typeof renderApp>>

const ROSTER_PATH = `/teams/${ids.team}/roster`
const newEmployee = {
  id: buildId(202),
  fullName: "Bruno Dias",
  registration: "00800",
}
const newRoster = buildRoster({ employees: [newEmployee] })

function findPerson(name: RegExp) {
  return screen.findByRole("checkbox", { name })
}

function enableAirplaneMode({ api, services }: App) {
  api.reset()
  api.onAny().networkError()
  act(() => services.network.emitReport({ hasNetwork: false }))
}

async function restartInAirplaneMode(app: App, time = "2027-01-08T09:00") {
  enableAirplaneMode(app)
  await app.closeApp()
  jest.setSystemTime(new Date(`${time}:00-03:00`))
  return renderApp({ api: app.api, services: app.services })
}

async function renderToday(api = createFakeApi()) {
  const app = await renderApp({ role: "supervisor", api })
  await findPerson(/Adriana/)
  return app
}

describe("a start in airplane mode", () => {
  it("opens the restaurant's queue with the time of its data", async () => {
    const api = createFakeApi()
    api.onGet("/orders").reply(200, buildPage([buildOrder()]))
    const app = await renderApp({ role: "restaurant", api })
    await screen.findByText("Pendentes · 1")

    await restartInAirplaneMode(app)

    expect(await screen.findByText("Pendentes · 1")).toBeOnTheScreen()
    expect(screen.getByText("Dados de 08/01/2027 05:30")).toBeOnTheScreen()
  })

  it("builds a draft for any team loaded before, on a date never loaded", async () => {
    const otherTeam = buildTeam({ id: buildId(9), name: "Plantio 2" })
    const api = createFakeApi()
    api.onGet("/teams").reply(200, buildPage([buildTeam(), otherTeam]))
    api.onGet(`/teams/${otherTeam.id}/roster`).reply(200, newRoster)
    const app = await renderToday(api)
    await pressButton(/Trocar de equipe/)
    await pressControl("radio", /Plantio 2/)
    // RTK Query would remove the first team's roster after a minute.
    await advanceTime(120_000)

    await restartInAirplaneMode(app, "2027-01-11T05:00")
    await pressButton(/Trocar de equipe/)
    await pressControl("radio", /Plantio 1/)
    await pressControl("checkbox", /Adriana/)

    expect(screen.getByText("11/01/2027")).toBeOnTheScreen()
    expect(
      screen.getByRole("button", { name: /Revisar pedido/ })
    ).toHaveTextContent(/R\$ 30,50/)
  })

  it("keeps the cache for the next start", async () => {
    const offlineApp = await restartInAirplaneMode(await renderToday())

    await restartInAirplaneMode(offlineApp)

    expect(await findPerson(/Adriana/)).toBeOnTheScreen()
  })

  it("refreshes the screen when the server is reachable again", async () => {
    const { api, services } = await restartInAirplaneMode(await renderToday())
    await advanceTime(1000)
    api.reset()
    api.onGet(ROSTER_PATH).reply(200, newRoster)

    act(() =>
      services.network.emitReport({ hasNetwork: true, isServerReachable: true })
    )

    expect(await findPerson(/Bruno/)).toBeOnTheScreen()
  })
})

it("refreshes the screen on return to the foreground", async () => {
  const { api } = await renderToday()
  api.onGet(ROSTER_PATH).reply(200, newRoster)

  await returnToForeground()

  expect(await findPerson(/Bruno/)).toBeOnTheScreen()
})

describe("a report in a hidden tab", () => {
  async function emitEventWhileHidden() {
    const { api, emitMessages } = await openReports()
    await pressControl("tab", "Funcionários")
    api.resetHistory()
    await emitMessages(buildOrderEvent("order.created", buildOrder()))
    return api
  }

  it("is not refetched on an order event", async () => {
    const api = await emitEventWhileHidden()

    expect(api.history.map(({ url }) => url)).not.toContain("/reports")
  })

  it("is refetched when its tab is shown", async () => {
    const api = await emitEventWhileHidden()

    await pressControl("tab", "Relatórios")

    expect(api.history.map(({ url }) => url)).toContain("/reports")
  })
})

describe("another user on the same phone", () => {
  async function signInAsOtherUser(store: AppStore) {
    const session = buildSession([buildMembership("supervisor")])
    const user = { ...session.user, id: ids.otherUser }
    await act(() =>
      store.dispatch(signIn({ ...session, user, token: "other-token" }))
    )
    await advanceTime(100)
  }

  it.each([
    ["signed out", (store: AppStore) => store.dispatch(signOut(ids.user))],
    ["expired", (store: AppStore) => store.dispatch(expireSession())],
  ])(
    "sees no cached data of a session that was %s",
    async (_outcome, endSession) => {
      const app = await renderToday()
      await act(async () => endSession(app.store))
      enableAirplaneMode(app)

      await signInAsOtherUser(app.store)

      expect(
        await screen.findByText("Não foi possível carregar")
      ).toBeOnTheScreen()
      expect(screen.queryByText(/Adriana|Plantio/)).toBeNull()
    }
  )

  it("does not see the draft of an expired session", async () => {
    const { store, emitMessages } = await renderToday()
    await pressControl("checkbox", /Adriana/)
    await emitMessages({ type: "unauthenticated" })

    await signInAsOtherUser(store)

    expect(await findPerson(/Adriana/)).not.toBeChecked()
  })
})
