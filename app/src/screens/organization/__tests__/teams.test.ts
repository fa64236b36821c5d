import { screen } from "@testing-library/react-native"
import { pressButton, pressControl, typeText } from "testing/actions"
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
const plantingTeams = Array.from({ length: 15 }, (_, index) => ({
  ...farmTeam,
  id: buildId(300 + index),
  name: `Plantio ${index}`,
}))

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
        id: expect.any(String),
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
    await renderOrganizationTab({
      teams: [...plantingTeams, { ...farmTeam, name: "Adubação" }],
    })

    await typeText("Buscar frente ou equipe", "ADUBACAO")

    expect(screen.getByText("Adubação")).toBeOnTheScreen()
    expect(screen.queryByText("Plantio 1")).toBeNull()
  })

  it("finds an inactive team without expanding its section", async () => {
    await renderOrganizationTab({
      teams: [
        ...plantingTeams,
        { ...farmTeam, name: "Viveiro", active: false },
      ],
    })

    await typeText("Buscar frente ou equipe", "viveiro")

    expect(screen.getByText("Viveiro")).toBeOnTheScreen()
  })

  it("reactivates a team of an inactive front into the chosen front", async () => {
    const { api } = await renderOrganizationTab({
      fronts: [{ ...farmFront, active: false }, officeFront],
      teams: [{ ...farmTeam, active: false }],
    })
    api.onPatch(`/teams/${ids.team}`).reply(200, {})
    await pressButton("Desativadas · 2")
    await pressButton(/Plantio 1/)
    await pressButton("Editar equipe")
    await pressButton("Frente: Fazenda Boa Vista")
    await pressControl("radio", "Sede")

    await pressButton("Reativar")

    expect(listRequestBodies(api, `/teams/${ids.team}`)).toEqual([
      { frontId: officeFront.id, active: true },
    ])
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
      await screen.findByText(/^Nenhum supervisor tem acesso a esta frente/)
    ).toBeOnTheScreen()
  })
})

describe("a supervisor who is granted access from a team", () => {
  async function fillSupervisorForm() {
    const { api } = await renderOrganizationTab({
      teams: [unsupervisedTeam],
      memberships: [],
    })
    api.onPost("/memberships").reply(201, farmSupervisor)
    await pressButton(/Sem supervisor/)
    await pressButton("Novo supervisor")
    await typeText("Nome", farmSupervisor.name)
    await typeText("E-mail", farmSupervisor.email)
    return api
  }

  it("is assigned to that team", async () => {
    const api = await fillSupervisorForm()
    api.onPatch(`/teams/${ids.team}`).reply(200, farmTeam)

    await pressButton("Conceder acesso")

    expect(listRequestBodies(api, `/teams/${ids.team}`)).toEqual([
      { supervisorUserId: farmSupervisor.userId },
    ])
  })

  it("is reported as unassigned when the assignment fails", async () => {
    const api = await fillSupervisorForm()
    api.onPatch(`/teams/${ids.team}`).networkError()

    await pressButton("Conceder acesso")

    expect(
      screen.getByText(/^Acesso concedido, mas falta escolher o supervisor/)
    ).toBeOnTheScreen()
  })
})
