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
  farmSupervisor,
  farmTeam,
  officeFront,
  renderOrganizationTab,
} from "testing/organization"
import { buildId, buildPage, ids, people } from "testing/records"

const unsupervisedTeam = {
  ...farmTeam,
  supervisorUserId: null,
  supervisorName: null,
}

describe("fronts", () => {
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
      { companyId: ids.company, name: "Sede", kind: "internal" },
    ])
    expect(
      await screen.findByRole("heading", { name: "Sede" })
    ).toBeOnTheScreen()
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
})

describe("teams", () => {
  it("creates a team in a front, with one of that front's supervisors", async () => {
    const { api } = await renderOrganizationTab({
      fronts: [farmFront, officeFront],
    })
    api.onPost("/teams").reply(201, {})
    await pressButton("Nova equipe em Fazenda Boa Vista")
    await typeText("Nome da equipe", "Viveiro")
    await pressButton("Supervisor: Sem supervisor")
    await pressControl("radio", /Rosana Queiroz/)

    await pressButton("Criar equipe")

    expect(listRequestBodies(api, "/teams")).toEqual([
      {
        companyId: ids.company,
        frontId: ids.front,
        name: "Viveiro",
        supervisorUserId: farmSupervisor.userId,
      },
    ])
  })

  it("warns before a move clears the supervisor", async () => {
    const { api } = await renderOrganizationTab({
      fronts: [farmFront, officeFront],
    })
    api.onPatch(`/teams/${ids.team}`).reply(200, {})
    await pressButton(/Plantio 1/)
    await pressButton("Editar equipe")

    await pressButton("Frente: Fazenda Boa Vista")
    await pressControl("radio", "Sede")
    expect(
      screen.getByText(/^Rosana Queiroz não tem acesso a esta frente/)
    ).toBeOnTheScreen()
    await pressButton("Salvar")

    expect(listRequestBodies(api, `/teams/${ids.team}`)).toEqual([
      { name: "Plantio 1", frontId: officeFront.id, supervisorUserId: null },
    ])
  })

  it("searches a long list, ignoring case and accents", async () => {
    const teams = Array.from({ length: 16 }, (_, index) => ({
      ...farmTeam,
      id: buildId(300 + index),
      name: index === 15 ? "Adubação" : `Plantio ${index}`,
    }))
    await renderOrganizationTab({ teams })

    await typeText("Buscar frente ou equipe", "ADUBACAO")

    expect(screen.getByText("Adubação")).toBeOnTheScreen()
    expect(screen.queryByText("Plantio 1")).toBeNull()
  })

  it("lists a team's members", async () => {
    const { api } = await renderOrganizationTab()
    api
      .onGet("/employees")
      .reply(({ params }) => [
        200,
        buildPage(params.teamId?.includes(ids.team) ? [people.joao] : []),
      ])

    await pressButton(/Plantio 1/)

    expect(await screen.findByText("João Batista Ramos")).toBeOnTheScreen()
  })

  it("leads from a team without a supervisor to the choice of one", async () => {
    await renderOrganizationTab({ teams: [unsupervisedTeam] })

    await pressButton(/Sem supervisor/)
    await pressButton(/Escolha o supervisor/)

    expect(
      screen.getByRole("button", { name: "Supervisor: Sem supervisor" })
    ).toBeOnTheScreen()
  })

  it("says when no supervisor has the team's front", async () => {
    await renderOrganizationTab({ teams: [unsupervisedTeam], memberships: [] })

    await pressButton(/Sem supervisor/)

    expect(
      await screen.findByText(
        /^Nenhum supervisor tem acesso à frente Fazenda Boa Vista/
      )
    ).toBeOnTheScreen()
  })

  it("assigns the team to a supervisor who is granted access from it", async () => {
    const { api } = await renderOrganizationTab({
      teams: [unsupervisedTeam],
      memberships: [],
    })
    api.onPost("/memberships").reply(201, farmSupervisor)
    api.onPatch(`/teams/${ids.team}`).reply(200, farmTeam)
    await pressButton(/Sem supervisor/)
    await pressButton("Novo supervisor")
    await typeText("Nome", farmSupervisor.name)
    await typeText("E-mail", farmSupervisor.email)

    await pressButton("Conceder acesso")

    expect(listRequestBodies(api, `/teams/${ids.team}`)).toEqual([
      { supervisorUserId: farmSupervisor.userId },
    ])
  })
})
