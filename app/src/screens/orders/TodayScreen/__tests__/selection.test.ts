import { screen } from "@testing-library/react-native"
import * as listModule from "components/lists/List"
import * as selectionRowModule from "components/lists/SelectionRow"
import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import {
  buildId,
  buildPage,
  buildRoster,
  buildTeam,
  ids,
  people,
  settings,
} from "testing/records"
import { renderApp } from "testing/renderApp"

import { createApiWithReservation, findPerson, ROSTER_PATH } from "./support"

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

it.each(["joao", "JOÃO", "0298"])("finds João with %s", async (searchText) => {
  await renderApp({ role: "supervisor" })

  await typeText("Buscar nome ou matrícula", searchText)

  expect(await findPerson(/Matrícula/)).toHaveTextContent(/João Batista Ramos/)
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
