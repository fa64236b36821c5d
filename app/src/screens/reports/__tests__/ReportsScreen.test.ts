import { screen } from "@testing-library/react-native"
import { pressButton, pressControl } from "testing/actions"
import { getLastParams } from "testing/createFakeApi"
import { buildPage, buildTeam, ids, people } from "testing/records"
import { renderApp } from "testing/renderApp"

import { buildReport, createReportApi, openReports } from "./support"

async function filterByTeam() {
  await pressButton("Equipe")
  await pressControl("checkbox", /Plantio 1/)
  await pressButton("Aplicar")
}

describe("summary", () => {
  it("shows this month's figures", async () => {
    await openReports()

    expect(
      await screen.findByText("50% a menos que nos 8 dias anteriores")
    ).toBeOnTheScreen()
    expect(screen.getByLabelText("Não retirado: R$ 220,00")).toBeOnTheScreen()
    expect(screen.getByLabelText("Média/dia: R$ 52,38")).toBeOnTheScreen()
    expect(screen.getByText("20 un. · média R$ 20,95")).toBeOnTheScreen()
  })

  it("says when the period has no orders", async () => {
    await openReports(createReportApi({ ...buildReport(), orderCount: 0 }))

    expect(
      await screen.findByText("Nenhum pedido no período")
    ).toBeOnTheScreen()
  })

  it("leads to the orders of a period that has only cancelled ones", async () => {
    const report = { ...buildReport(), orderCount: 0, cancelledOrderCount: 2 }
    const { api } = await openReports(createReportApi(report))

    await pressButton("2 pedidos cancelados não entram no custo")

    expect(getLastParams(api, "/orders").status).toEqual(["cancelled"])
  })

  it("leaves the days after today out of the daily average", async () => {
    await openReports(createReportApi(buildReport("2027-01-01", "2027-01-31")))

    expect(
      await screen.findByLabelText("Média/dia até hoje: R$ 52,38")
    ).toBeOnTheScreen()
  })

  it("opens from a supervisor's Orders tab", async () => {
    await renderApp({ role: "supervisor", api: createReportApi() })
    await pressControl("tab", "Pedidos")

    await pressButton("Relatórios")

    expect(await screen.findByText("Custo total · 2 pedidos")).toBeOnTheScreen()
  })

  it("leads an administrator to the search over every date", async () => {
    const { api } = await openReports()

    await pressButton("Buscar pedido")

    expect(screen.getByLabelText(/^Buscar nº/)).toBeOnTheScreen()
    expect(getLastParams(api, "/orders")).not.toHaveProperty("startDate")
  })
})

describe("filters", () => {
  it("remembers them after a restart", async () => {
    const { services, closeApp } = await openReports()
    await filterByTeam()
    await closeApp()

    const { api } = await renderApp({ services, api: createReportApi() })
    await pressControl("tab", "Relatórios")

    expect(getLastParams(api, "/reports").teamId).toEqual([ids.team])
  })

  it("names the chosen team below the chips", async () => {
    await openReports()

    await filterByTeam()

    expect(screen.getByText("Filtrado por Plantio 1")).toBeOnTheScreen()
  })

  it("unselects the period preset when a date is pressed", async () => {
    await openReports()
    await pressButton(/^Período:/)

    await pressControl("checkbox", /04\/01\/2027/)

    expect(screen.getByRole("radio", { name: "Este mês" })).not.toBeChecked()
  })

  it("keeps the period preset when its dates are applied unchanged", async () => {
    await openReports()
    await pressButton(/^Período:/)

    await pressButton("Aplicar")
    await pressButton(/^Período:/)

    expect(screen.getByRole("radio", { name: "Este mês" })).toBeChecked()
  })

  it("retries the options that failed to load", async () => {
    const api = createReportApi()
    api.onGet("/teams").networkError()
    await openReports(api)
    await pressButton("Equipe")
    api.onGet("/teams").reply(200, buildPage([buildTeam()]))

    await pressButton("Tentar novamente")

    expect(await screen.findByText("Plantio 1")).toBeOnTheScreen()
  })

  it("clears them with one press", async () => {
    const { api } = await openReports()
    await filterByTeam()

    await pressButton("Limpar")

    expect(getLastParams(api, "/reports").teamId).toEqual([])
  })
})

describe("chart", () => {
  it("gives each bar a text alternative", async () => {
    await openReports()

    expect(
      await screen.findByLabelText(
        "04/01/2027: R$ 199,00, 0 cafés, 10 almoços e 0 jantares"
      )
    ).toBeOnTheScreen()
  })

  it("shows the values of a pressed bar", async () => {
    await openReports()

    await pressControl("radio", /^04\/01\/2027/)

    // The table by day has the other one.
    expect(screen.getAllByText("Segunda, 04/01/2027")).toHaveLength(2)
    expect(screen.getByText("10 refeições")).toBeOnTheScreen()
  })

  it("switches from cost to quantity", async () => {
    await openReports()

    await pressControl("radio", /^Quantidade/)

    expect(screen.getByText("Refeições por dia")).toBeOnTheScreen()
  })

  it("groups a year by month", async () => {
    await openReports(createReportApi(buildReport("2026-01-08")))

    expect(
      await screen.findByLabelText(/^01\/01\/2027 a 08\/01\/2027: R\$ 419,00/)
    ).toBeOnTheScreen()
  })
})

describe("tables", () => {
  it.each([
    ["Dia", /Segunda, 04/, { startDate: "2027-01-04", endDate: "2027-01-04" }],
    ["Frente", /Sede/, { startDate: "2027-01-01", frontId: [ids.front] }],
    ["Tipo", /Escritório/, { type: ["office"] }],
  ])("opens the orders behind a row of %s", async (table, row, filters) => {
    const { api } = await openReports()
    await pressControl("radio", table)

    await pressButton(row)

    expect(getLastParams(api, "/orders")).toMatchObject(filters)
  })

  it("shows each restaurant's on-time share", async () => {
    await openReports()

    await pressControl("radio", "Restaurante")

    expect(screen.getByText("50% no prazo · 1 de 2")).toBeOnTheScreen()
  })

  it("shows each employee's cost", async () => {
    await openReports()

    await pressControl("radio", "Funcionário")

    expect(
      await screen.findByRole("button", { name: /João Batista Ramos/ })
    ).toHaveTextContent(/R\$ 41,90/)
  })

  it("opens an employee's meal history for the period", async () => {
    const { api } = await openReports()
    await pressControl("radio", "Funcionário")

    await pressButton(/João Batista Ramos/)

    expect(
      getLastParams(api, `/employees/${people.joao.id}/meal-history`)
    ).toEqual({
      startDate: "2027-01-01",
      endDate: "2027-01-08",
    })
  })

  it("opens an employee's orders within the team filter", async () => {
    const { api } = await openReports()
    await filterByTeam()
    await pressControl("radio", "Funcionário")

    await pressButton(/João Batista Ramos/)

    expect(getLastParams(api, "/orders")).toMatchObject({
      employeeId: [people.joao.id],
      teamId: [ids.team],
    })
  })

  it("opens a long table on its own screen, with its total", async () => {
    await openReports(createReportApi(buildReport("2026-12-21")))

    await pressButton("Ver lista completa")

    expect(await screen.findByText("Total · 2 pedidos")).toBeOnTheScreen()
  })
})
