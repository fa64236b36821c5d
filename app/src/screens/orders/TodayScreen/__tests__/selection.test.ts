import type { Roster } from "@matula/domain/rosters/schemas"
import { screen } from "@testing-library/react-native"
import * as listModule from "components/lists/List"
import * as selectionRowModule from "components/lists/SelectionRow"
import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import {
  buildId,
  buildOrder,
  buildPage,
  buildRoster,
  buildTeam,
  ids,
  people,
  settings,
} from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const ROSTER_PATH = `/teams/${ids.team}/roster`

/** `employeeIds` are in today's field order 1041, of the team Plantio 2. */
function createApiWithReservation(employeeIds = [people.jose.id]) {
  const api = createFakeApi()
  const reservation = {
    orderNumber: 1041,
    teamName: "Plantio 2",
    type: "field",
    meals: ["coffee", "lunch"],
    employeeIds,
  }
  api.onGet("/reservations").reply(200, { reservations: [reservation] })
  return api
}

function buildLastOrder(overrides: Partial<Roster["lastOrders"][number]>) {
  return {
    type: "field" as const,
    serviceDate: "2027-01-07",
    supplierId: ids.supplier,
    employeeIds: [people.adriana.id],
    ...overrides,
  }
}

function findPerson(name: RegExp) {
  return screen.findByRole("checkbox", { name })
}

it("updates the quantities and the cost with the selection", async () => {
  await renderApp({ role: "supervisor" })

  await pressControl("checkbox", /Marcar todos/)

  expect(screen.getByLabelText("Almoços: 4")).toBeOnTheScreen()
  expect(screen.getByLabelText("Gelo · 2 garrafões: 6 L")).toBeOnTheScreen()
  expect(screen.getByText("R$ 122,00")).toBeOnTheScreen()
})

it("re-renders no other person's row when one is toggled", async () => {
  const renderRow = jest.spyOn(selectionRowModule, "SelectionRow")
  await renderApp({ role: "supervisor" })
  await findPerson(/João/)
  renderRow.mockClear()

  await pressControl("checkbox", /João/)

  const titles = renderRow.mock.calls.map(([props]) => props.title)
  expect(new Set(titles)).toEqual(
    new Set(["Marcar todos", "João Batista Ramos"])
  )
})

it("does not re-render the list when a person is toggled", async () => {
  const renderList = jest.spyOn(listModule, "List")
  await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /Adriana/)
  renderList.mockClear()

  await pressControl("checkbox", /João/)

  expect(renderList).not.toHaveBeenCalled()
})

it("opens on a recent order type rather than one used months ago", async () => {
  const api = createFakeApi()
  const lastOrders = [
    buildLastOrder({ type: "field", serviceDate: "2026-10-01" }),
    buildLastOrder({ type: "office", serviceDate: "2027-01-07" }),
  ]
  api.onGet(ROSTER_PATH).reply(200, buildRoster({ lastOrders }))

  await renderApp({ role: "supervisor", api })

  expect(await screen.findByRole("radio", { name: "Escritório" })).toBeChecked()
})

it("preselects the last order's restaurant among several", async () => {
  const api = createFakeApi()
  const supplier = { id: buildId(30), name: "Dona Neide", pricesCents: null }
  const roster = buildRoster({
    suppliers: [...buildRoster().suppliers, supplier],
    lastOrders: [buildLastOrder({ supplierId: supplier.id })],
  })
  api.onGet(ROSTER_PATH).reply(200, roster)
  await renderApp({ role: "supervisor", api })
  await pressButton("Repetir último")

  await pressButton(/Revisar pedido/)

  expect(screen.getByRole("radio", { name: "Dona Neide" })).toBeChecked()
})

it.each(["joao", "JOÃO", "0298"])("finds João with %s", async (searchText) => {
  await renderApp({ role: "supervisor" })

  await typeText("Buscar nome ou matrícula", searchText)

  expect(await findPerson(/Matrícula/)).toHaveTextContent(/João Batista Ramos/)
})

it("locks a person who is in another order of the same type", async () => {
  await renderApp({ role: "supervisor", api: createApiWithReservation() })

  expect(
    await findPerson(/Já está no pedido nº 1041 · Plantio 2/)
  ).toBeDisabled()
})

it("leads to the order once the whole team is in it", async () => {
  const order = buildOrder({ orderNumber: 1041 })
  const api = createApiWithReservation(
    Object.values(people).map(({ id }) => id)
  )
  api
    .onGet("/orders")
    .reply(({ params }) => [
      200,
      buildPage(params.orderNumber?.includes(1041) ? [order] : []),
    ])
  api.onGet(`/orders/${order.id}`).reply(200, order)
  await renderApp({ role: "supervisor", api })
  await screen.findByText(/Todos já estão/)
  await advanceTime(100)

  await pressButton("Todos já estão no pedido nº 1041")

  expect(
    await screen.findByRole("heading", { name: "Pedido nº 1041" })
  ).toBeOnTheScreen()
})

it("selects all visible people, keeping hidden ones and skipping locked ones", async () => {
  await renderApp({ role: "supervisor", api: createApiWithReservation() })
  await pressControl("checkbox", /Adriana/)
  await typeText("Buscar nome ou matrícula", "jo")

  await pressControl("checkbox", /Marcar todos/)

  await pressButton("Limpar busca")
  expect(await findPerson(/Adriana/)).toBeChecked()
  expect(await findPerson(/João/)).toBeChecked()
  expect(screen.getByText("2 de 3 presentes")).toBeOnTheScreen()
})

it("repeats the last order's people who are not locked", async () => {
  const api = createApiWithReservation()
  const employeeIds = [people.antonio.id, people.jose.id]
  api
    .onGet(ROSTER_PATH)
    .reply(200, buildRoster({ lastOrders: [buildLastOrder({ employeeIds })] }))
  await renderApp({ role: "supervisor", api })
  await findPerson(/Já está no pedido/)

  await pressButton("Repetir último")

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(
    /Antônio/
  )
})

it("repeats all orders of the last day, and none scheduled for later", async () => {
  const api = createFakeApi()
  const lastOrders = [
    buildLastOrder({
      serviceDate: "2027-01-20",
      employeeIds: [people.jose.id],
    }),
    buildLastOrder({ employeeIds: [people.joao.id] }),
    buildLastOrder({ employeeIds: [people.adriana.id, people.antonio.id] }),
  ]
  api.onGet(ROSTER_PATH).reply(200, buildRoster({ lastOrders }))
  await renderApp({ role: "supervisor", api })

  await pressButton("Repetir último")

  expect(screen.getByText("3 de 4 presentes")).toBeOnTheScreen()
})

it("warns by name about the same meal through another type", async () => {
  await renderApp({ role: "supervisor", api: createApiWithReservation() })
  await pressControl("radio", "Escritório")
  await pressControl("checkbox", /José/)

  await pressButton(/Revisar pedido/)

  expect(
    screen.getByText(
      "José Ribamar Costa já tem almoço no pedido nº 1041 (Campo)."
    )
  ).toBeOnTheScreen()
})

it("names everyone with a repeated meal on request", async () => {
  const api = createApiWithReservation(
    Object.values(people).map(({ id }) => id)
  )
  await renderApp({ role: "supervisor", api })
  await pressControl("radio", "Escritório")
  await pressControl("checkbox", /Marcar todos/)
  await pressButton(/Revisar pedido/)

  await pressButton("Ver todos os nomes")

  expect(screen.getByText(/^4 pessoas já têm almoço/)).toHaveTextContent(
    /João Batista Ramos e José Ribamar Costa/
  )
})

it("adds a person from another team", async () => {
  const api = createFakeApi()
  const otherTeam = buildTeam({ id: buildId(20), name: "Plantio 2" })
  const guest = {
    id: buildId(21),
    fullName: "Valdir Macedo",
    registration: "00701",
    teamId: otherTeam.id,
    teamName: otherTeam.name,
  }
  api.onGet("/teams").reply(200, buildPage([buildTeam(), otherTeam]))
  api.onGet("/employees").reply(200, buildPage([guest]))
  await renderApp({ role: "supervisor", api })

  await pressButton("Adicionar pessoa de outra equipe")
  await pressControl("checkbox", /Valdir/)
  await pressButton("Concluir")

  expect(await findPerson(/00701 · Da equipe Plantio 2/)).toBeChecked()
})

it("continues a search without matches in the other teams", async () => {
  const api = createFakeApi()
  const otherTeam = buildTeam({ id: buildId(20), name: "Plantio 2" })
  api.onGet("/teams").reply(200, buildPage([buildTeam(), otherTeam]))
  api.onGet("/employees").reply(200, buildPage([]))
  await renderApp({ role: "supervisor", api })
  await typeText("Buscar nome ou matrícula", "valdir")

  await pressButton("Buscar em outras equipes")

  const request = api.history.get.find(({ url }) => url === "/employees")
  expect(request?.params.searchText).toBe("valdir")
})

it("names the limit as soon as too many people are ticked", async () => {
  const api = createFakeApi()
  const employees = Array.from({ length: 1001 }, (_, index) => ({
    ...people.adriana,
    id: buildId(1000 + index),
  }))
  api.onGet(ROSTER_PATH).reply(200, buildRoster({ employees }))
  await renderApp({ role: "supervisor", api })

  await pressControl("checkbox", /Marcar todos/)

  expect(screen.getByText(/pode ter até 1\.000 pessoas/)).toBeOnTheScreen()
})

it("offers no month before today's in the calendar", async () => {
  await renderApp({ role: "supervisor" })

  await pressButton(/Data do pedido/)

  expect(screen.getByLabelText("Mês anterior")).toBeDisabled()
})

it("offers the supervisor's own team first", async () => {
  const api = createFakeApi()
  const otherTeam = buildTeam({
    id: buildId(20),
    name: "Colheita",
    supervisorUserId: ids.otherUser,
  })
  api.onGet("/teams").reply(200, buildPage([otherTeam, buildTeam()]))

  await renderApp({ role: "supervisor", api })

  expect(
    await screen.findByText("Fazenda Boa Vista · Plantio 1")
  ).toBeOnTheScreen()
})

it("reopens a draft, on its order type, after a restart", async () => {
  const { services, closeApp } = await renderApp({ role: "supervisor" })
  await pressControl("radio", "Jantar")
  await pressControl("checkbox", /João/)
  await closeApp()

  await renderApp({ services })

  expect(await findPerson(/João/)).toBeChecked()
  expect(screen.getByRole("radio", { name: "Jantar" })).toBeChecked()
})

it("moves to the new date overnight without yesterday's selection", async () => {
  await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /João/)

  jest.setSystemTime(new Date("2027-01-09T05:00:00-03:00"))
  await advanceTime(10_000)

  expect(screen.getByText("09/01/2027")).toBeOnTheScreen()
  expect(await findPerson(/João/)).not.toBeChecked()
})

it("moves an expired draft to today on request", async () => {
  await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /João/)
  await pressControl("radio", "Jantar")
  jest.setSystemTime(new Date("2027-01-09T05:00:00-03:00"))
  await advanceTime(10_000)

  await pressButton("Usar hoje")

  expect(await findPerson(/João/)).toBeChecked()
})

it("picks up a price change without a restart", async () => {
  const { api, emitMessages } = await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /João/)
  const pricesCents = { coffee: 1000, lunch: 2500, dinner: 2000 }
  api
    .onGet(ROSTER_PATH)
    .reply(200, buildRoster({ settings: { ...settings, pricesCents } }))

  await emitMessages({ type: "company.updated", companyId: ids.company })

  expect(await screen.findByText("R$ 35,00")).toBeOnTheScreen()
})

it.each([
  [/Nenhum restaurante recebe/, { suppliers: [] }],
  [/Os preços das refeições/, { settings: { ...settings, pricesCents: null } }],
])("explains why it cannot order: %s", async (expectedMessage, overrides) => {
  const api = createFakeApi()
  api.onGet(ROSTER_PATH).reply(200, buildRoster(overrides))

  await renderApp({ role: "supervisor", api })

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})
