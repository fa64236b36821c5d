import type { Employee } from "@matula/domain/employees/schemas"
import { screen } from "@testing-library/react-native"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import { buildId, buildPage, buildTeam, ids, people } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const ADRIANA_PATH = `/employees/${people.adriana.id}`
const harvestTeam = buildTeam({ id: buildId(20), name: "Colheita" })
const inactiveTeam = buildTeam({
  id: buildId(21),
  name: "Viveiro",
  active: false,
})

function buildEmployee(overrides: Partial<Employee>): Employee {
  return {
    ...people.adriana,
    companyId: ids.company,
    teamId: ids.team,
    teamName: "Plantio 1",
    active: true,
    ...overrides,
  }
}

const threeEmployees = [people.adriana, people.antonio, people.joao].map(
  buildEmployee
)

function renderEmployees(
  employees = threeEmployees,
  nextCursor: string | null = null
) {
  const api = createFakeApi()
  api
    .onGet("/teams")
    .reply(200, buildPage([harvestTeam, buildTeam(), inactiveTeam]))
  api.onGet("/employees").reply(200, {
    ...buildPage(employees, nextCursor),
    totalCount: employees.length,
  })
  api.onGet(ADRIANA_PATH).reply(200, employees[0])
  api.onPatch(ADRIANA_PATH).reply(200, employees[0])
  api.onPost("/employees/move").reply(200, { movedCount: 2 })
  return renderApp({ role: "admin", api })
}

async function submitNewEmployee() {
  await pressButton("Adicionar")
  await typeText("Nome completo", " Ângela  Matos ")
  await typeText("Matrícula", "00900")
  await pressButton("Equipe: Selecionar")
  await pressControl("radio", /Colheita/)
  await pressButton("Adicionar funcionário")
}

describe("the list", () => {
  it("says what to do when the company has no employees", async () => {
    await renderEmployees([])

    expect(
      await screen.findByText(/^Importe a planilha do RH/)
    ).toBeOnTheScreen()
  })

  it("sends the search text and the filters to the server", async () => {
    const { api } = await renderEmployees()

    await pressButton("Situação")
    await pressControl("checkbox", "Desativados")
    await pressButton("Aplicar")
    await typeText("Buscar nome ou matrícula", "joao")
    await advanceTime(400)

    const request = api.history.findLast(({ url }) => url === "/employees")
    expect(request?.params).toMatchObject({ active: false, searchText: "joao" })
  })

  it("keeps the previous rows, disabled, while a search loads", async () => {
    const { api } = await renderEmployees()
    api.onGet("/employees").reply(() => new Promise(() => {}))

    await typeText("Buscar nome ou matrícula", "joao")
    await advanceTime(400)

    expect(screen.getByRole("button", { name: /Adriana/ })).toBeDisabled()
  })

  it("replaces the previous rows with the error of a failed search", async () => {
    const { api } = await renderEmployees()
    api.onGet("/employees").networkError()

    await typeText("Buscar nome ou matrícula", "joao")

    expect(await screen.findByText("Tentar novamente")).toBeOnTheScreen()
    expect(screen.queryByText(/Adriana/)).not.toBeOnTheScreen()
  })
})

describe("the selection", () => {
  it("moves the checked employees to the chosen team", async () => {
    const { api } = await renderEmployees()
    await pressButton("Selecionar")
    await pressControl("checkbox", /Marcar todos/)
    await pressControl("checkbox", /Antônio/)

    await pressButton("Mover 2")
    await pressControl("radio", /Colheita/)
    await pressButton("Mover para Colheita")

    expect(listRequestBodies(api, "/employees/move")).toEqual([
      {
        companyId: ids.company,
        teamId: harvestTeam.id,
        employeeIds: [people.adriana.id, people.joao.id],
      },
    ])
    expect(
      screen.getByText("2 pessoas movidas para Colheita")
    ).toBeOnTheScreen()
  })

  it("checks the pages that are not loaded with Marcar todos", async () => {
    const { api } = await renderEmployees(
      threeEmployees.slice(0, 1),
      "second-page"
    )
    await pressButton("Selecionar")
    api.onGet("/employees").reply(200, buildPage(threeEmployees))

    await pressControl("checkbox", /Marcar todos/)

    expect(screen.getByText("3 pessoas marcadas")).toBeOnTheScreen()
  })

  it("is kept when the move fails", async () => {
    const { api } = await renderEmployees()
    api.onPost("/employees/move").networkError()
    await pressButton("Selecionar")
    await pressControl("checkbox", /Antônio/)
    await pressButton("Mover 1")
    await pressControl("radio", /Colheita/)

    await pressButton("Mover para Colheita")

    expect(screen.getByRole("alert")).toHaveTextContent(
      /O servidor não respondeu/
    )
    expect(screen.getByText("Mover 1 pessoa")).toBeOnTheScreen()
  })

  it("ends with Android's back button", async () => {
    await renderEmployees()
    await pressButton("Selecionar")

    await pressHardwareBack()

    expect(screen.getByText("3 funcionários")).toBeOnTheScreen()
  })
})

describe("the form", () => {
  it("adds an employee", async () => {
    const { api } = await renderEmployees()
    api.onPost("/employees").reply(201, buildEmployee(people.jose))

    await submitNewEmployee()

    expect(listRequestBodies(api, "/employees")).toEqual([
      {
        id: expect.any(String),
        companyId: ids.company,
        teamId: harvestTeam.id,
        fullName: "Ângela Matos",
        registration: "00900",
      },
    ])
  })

  it("shows an error beside each empty field", async () => {
    await renderEmployees()
    await pressButton("Adicionar")

    await pressButton("Adicionar funcionário")

    expect(screen.getByText("Informe o nome.")).toBeOnTheScreen()
    expect(screen.getByText("Informe a matrícula.")).toBeOnTheScreen()
    expect(screen.getByText("Escolha a equipe.")).toBeOnTheScreen()
  })

  it("keeps the typed values when the registration is taken", async () => {
    const { api } = await renderEmployees()
    const message = "A matrícula 00900 já é de Rita Nonato."
    api
      .onPost("/employees")
      .reply(409, { code: "duplicate_registration", message, details: {} })

    await submitNewEmployee()

    expect(screen.getByText(message)).toBeOnTheScreen()
    expect(screen.getByLabelText("Matrícula")).toHaveDisplayValue("00900")
  })

  it("removes the error of a failed save at the next attempt", async () => {
    const { api } = await renderEmployees()
    api.onPatch(ADRIANA_PATH).networkError()
    await pressButton(/Adriana/)
    await pressButton("Salvar")
    await typeText("Nome completo", "")

    await pressButton("Salvar")

    expect(screen.queryByText(/não respondeu/)).not.toBeOnTheScreen()
  })

  it("offers no retry for an employee that does not exist", async () => {
    const { api } = await renderEmployees()
    api
      .onGet(ADRIANA_PATH)
      .reply(404, { code: "not_found", message: "", details: {} })

    await pressButton(/Adriana/)

    expect(await screen.findByText("Não encontrado")).toBeOnTheScreen()
    expect(screen.queryByText("Tentar novamente")).not.toBeOnTheScreen()
  })

  it("saves an edited name", async () => {
    const { api } = await renderEmployees()
    await pressButton(/Adriana/)

    await typeText("Nome completo", "Adriana Lima")
    await pressButton("Salvar")

    expect(listRequestBodies(api, ADRIANA_PATH)).toMatchObject([
      { fullName: "Adriana Lima" },
    ])
  })

  it("deactivates an employee after a confirmation", async () => {
    const { api } = await renderEmployees()
    await pressButton(/Adriana/)

    await pressButton("Desativar funcionário")
    await pressButton("Desativar")

    expect(listRequestBodies(api, ADRIANA_PATH)).toEqual([{ active: false }])
  })

  it("reactivates an employee of an inactive team into the chosen team", async () => {
    const { api } = await renderEmployees([
      buildEmployee({ active: false, teamId: inactiveTeam.id }),
    ])
    await pressButton(/Adriana/)
    await pressButton("Equipe: Viveiro")
    await pressControl("radio", /Colheita/)

    await pressButton("Reativar")

    expect(listRequestBodies(api, ADRIANA_PATH)).toEqual([
      { teamId: harvestTeam.id, active: true },
    ])
  })
})
