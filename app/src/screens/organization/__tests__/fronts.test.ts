import { screen } from "@testing-library/react-native"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import {
  farmFront,
  officeFront,
  renderOrganizationTab,
} from "testing/organization"
import { buildPage, ids } from "testing/records"

it("shows each front with its kind, restaurant and teams", async () => {
  await renderOrganizationTab()

  expect(
    await screen.findByText("Externa · Cantina do Cerrado")
  ).toBeOnTheScreen()
  expect(screen.getByText("Rosana Queiroz · 4 pessoas")).toBeOnTheScreen()
})

it("creates a front and shows it in the list", async () => {
  const { api } = await renderOrganizationTab({ fronts: [], teams: [] })
  api.onPost("/fronts").reply(201, officeFront)
  await pressButton("Nova frente")
  await typeText("Nome da frente", "Sede")
  await pressControl("radio", "Interna")
  api.onGet("/fronts").reply(200, buildPage([officeFront]))

  await pressButton("Criar frente")

  expect(listRequestBodies(api, "/fronts")).toEqual([
    {
      id: expect.any(String),
      companyId: ids.company,
      name: "Sede",
      kind: "internal",
    },
  ])
  expect(await screen.findByRole("heading", { name: "Sede" })).toBeOnTheScreen()
})

it("keeps the typed name when it is refused as a duplicate", async () => {
  const { api } = await renderOrganizationTab()
  const message = "Já existe uma frente chamada Sede."
  api
    .onPost("/fronts")
    .reply(409, { code: "duplicate_front_name", message, details: {} })
  await pressButton("Nova frente")
  await typeText("Nome da frente", "sede")

  await pressButton("Criar frente")

  expect(await screen.findByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText("Nome da frente")).toHaveDisplayValue("sede")
})

it("still guards an edit after another administrator changes the front", async () => {
  const { api, emitMessages } = await renderOrganizationTab()
  await pressButton("Editar Fazenda Boa Vista")
  await typeText("Nome da frente", "Fazenda Nova")
  api
    .onGet("/fronts")
    .reply(200, buildPage([{ ...farmFront, kind: "internal" }]))
  await emitMessages({ type: "company.updated", companyId: ids.company })

  await pressHardwareBack()

  expect(screen.getByText("Descartar alterações?")).toBeOnTheScreen()
})

it("says why a front with an active team cannot be deactivated", async () => {
  await renderOrganizationTab()

  await pressButton("Editar Fazenda Boa Vista")

  expect(
    screen.getByRole("button", { name: "Desativar frente" })
  ).toBeDisabled()
  expect(screen.getByText(/tem 1 equipe ativa/)).toBeOnTheScreen()
})

it("deactivates a front after a confirmation", async () => {
  const { api } = await renderOrganizationTab({ teams: [] })
  api.onPatch(`/fronts/${ids.front}`).reply(200, {})
  await pressButton("Editar Fazenda Boa Vista")

  await pressButton("Desativar frente")
  await pressButton("Desativar")

  expect(listRequestBodies(api, `/fronts/${ids.front}`)).toEqual([
    { active: false },
  ])
})

it("reactivates a front from the collapsed section", async () => {
  const { api } = await renderOrganizationTab({
    fronts: [{ ...farmFront, active: false }],
    teams: [],
  })
  api.onPatch(`/fronts/${ids.front}`).reply(200, {})
  await pressButton("Desativadas · 1")
  await pressButton(/Fazenda Boa Vista/)

  await pressButton("Reativar")

  expect(listRequestBodies(api, `/fronts/${ids.front}`)).toEqual([
    { active: true },
  ])
})
