import { pressButton, pressControl, typeText } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { buildId, buildPage, buildTeam } from "testing/records"
import { renderApp } from "testing/renderApp"

import { findPerson } from "./support"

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
