import type { Membership } from "@matula/domain/memberships/schemas"
import { screen } from "@testing-library/react-native"
import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import { farmFront, farmSupplier } from "testing/organization"
import {
  buildId,
  buildMembership,
  buildPage,
  buildSession,
  buildTeam,
  ids,
} from "testing/records"
import { renderApp } from "testing/renderApp"

const admin: Membership = {
  id: buildId(201),
  companyId: ids.company,
  userId: ids.user,
  email: "paula@araguaia.example",
  name: "Paula Azevedo",
  role: "admin",
  frontIds: [],
  supplierId: null,
}
const supervisor: Membership = {
  ...admin,
  id: buildId(202),
  userId: ids.otherUser,
  email: "prado@araguaia.example",
  name: "Sônia Prado",
  role: "supervisor",
  frontIds: [ids.front],
}

async function openUsersTab() {
  const api = createFakeApi()
  api.onGet("/memberships").reply(200, buildPage([admin, supervisor]))
  api.onGet("/fronts").reply(200, buildPage([farmFront]))
  api.onGet("/suppliers").reply(200, buildPage([farmSupplier]))
  api
    .onGet("/teams")
    .reply(200, buildPage([buildTeam({ supervisorUserId: supervisor.userId })]))
  api.onPost("/memberships").reply(201, supervisor)
  const app = await renderApp({ role: "admin", api })
  await pressControl("tab", "Usuários")
  return app
}

async function chooseRole(roleName: RegExp) {
  await pressButton(/^Perfil: /)
  await pressControl("radio", roleName)
}

async function fillNewAccess(roleName: RegExp) {
  await pressButton("Novo acesso")
  await typeText("Nome", "Lúcia Andrade")
  await typeText("E-mail", " Lucia@Cantina.example ")
  await chooseRole(roleName)
}

async function chooseSupplier() {
  await pressButton(/^Restaurante: /)
  await pressControl("radio", "Cantina do Cerrado Fazenda Boa Vista")
}

it("finds a user by a name typed without accents", async () => {
  await openUsersTab()

  await typeText("Buscar nome ou e-mail", "sonia")

  expect(screen.getByRole("button", { name: /Sônia Prado/ })).toHaveTextContent(
    /SupervisorFazenda Boa Vista/
  )
  expect(screen.queryByText(/Paula Azevedo/)).toBeNull()
})

it("clears the filters with one chip", async () => {
  await openUsersTab()
  await pressButton("Perfil de acesso")
  await pressControl("checkbox", "Supervisor")
  await pressButton("Aplicar")

  await pressButton("Limpar")

  expect(screen.getByText("Paula Azevedo (você)")).toBeOnTheScreen()
})

it("grants a restaurant user access to a supplier and a front", async () => {
  const { api } = await openUsersTab()

  await fillNewAccess(/^Restaurante/)
  await chooseSupplier()
  await pressControl("checkbox", "Fazenda Boa Vista")
  await pressButton("Conceder acesso")

  expect(listRequestBodies(api, "/memberships")).toEqual([
    {
      id: expect.any(String),
      companyId: ids.company,
      name: "Lúcia Andrade",
      email: "lucia@cantina.example",
      role: "restaurant",
      supplierId: ids.supplier,
      frontIds: [ids.front],
    },
  ])
})

it("does not send a supplier that was chosen for another role", async () => {
  const { api } = await openUsersTab()
  await fillNewAccess(/^Restaurante/)
  await chooseSupplier()

  await chooseRole(/^Administrador/)
  await pressButton("Conceder acesso")

  expect(listRequestBodies(api, "/memberships")).toMatchObject([
    { role: "admin", supplierId: null, frontIds: [] },
  ])
})

it("keeps the form and names the user who already has the e-mail", async () => {
  const { api } = await openUsersTab()
  const message = "Este e-mail já tem acesso à empresa, como Lúcia."
  api
    .onPost("/memberships")
    .reply(409, { code: "duplicate_membership", message, details: {} })

  await fillNewAccess(/^Administrador/)
  await pressButton("Conceder acesso")

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByLabelText("Nome")).toHaveDisplayValue("Lúcia Andrade")
})

it("refuses to save after the last front is cleared", async () => {
  const { api } = await openUsersTab()
  await pressButton(/Sônia Prado/)

  await pressControl("checkbox", "Fazenda Boa Vista")
  await pressButton("Salvar")

  expect(screen.getByText(/Escolha pelo menos uma frente/)).toBeOnTheScreen()
  expect(api.history.patch).toHaveLength(0)
})

it("names the team that a new role leaves without a supervisor", async () => {
  await openUsersTab()
  await pressButton(/Sônia Prado/)

  await chooseRole(/^Espectador/)

  expect(
    screen.getByText("A equipe Plantio 1 ficará sem supervisor.")
  ).toBeOnTheScreen()
})

it("returns to the list after a removal, even from an edited form", async () => {
  const { api } = await openUsersTab()
  await pressButton(/Sônia Prado/)
  await typeText("Nome", "Sônia")
  api.onDelete(`/memberships/${supervisor.id}`).reply(204)
  api.onGet("/memberships").reply(200, buildPage([admin]))

  await pressButton("Remover acesso")
  await pressButton("Remover")

  expect(await screen.findByText("Só você tem acesso")).toBeOnTheScreen()
})

it("reports the removal of an access that was already removed", async () => {
  const { api } = await openUsersTab()
  await pressButton(/Sônia Prado/)
  api
    .onDelete(`/memberships/${supervisor.id}`)
    .reply(404, { code: "not_found", message: "", details: {} })

  await pressButton("Remover acesso")
  await pressButton("Remover")

  expect(await screen.findByText("Acesso removido")).toBeOnTheScreen()
})

it("does not offer to remove the only administrator", async () => {
  await openUsersTab()

  await pressButton(/Paula Azevedo \(você\)/)

  expect(screen.getByRole("button", { name: "Remover acesso" })).toBeDisabled()
})

it("leaves the form when the user stops being an administrator", async () => {
  const { api, emitMessages } = await openUsersTab()
  await fillNewAccess(/^Espectador/)
  api
    .onGet("/auth/session")
    .reply(200, buildSession([buildMembership("spectator")]))

  await emitMessages({ type: "access.updated" })

  expect(await screen.findByRole("tab", { name: "Painel" })).toBeSelected()
})
