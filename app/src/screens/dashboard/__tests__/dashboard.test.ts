import type {
  Dashboard,
  DashboardFront,
} from "@matula/domain/dashboard/schemas"
import { NO_ORDERS, sumTotals } from "@matula/domain/dashboard/sumTotals"
import { screen } from "@testing-library/react-native"
import { pressButton } from "testing/actions"
import { createFakeApi, getLastParams } from "testing/createFakeApi"
import {
  buildId,
  buildOrder,
  buildOrderEvent,
  buildPage,
  buildTeam,
  ids,
} from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const TODAY = { startDate: "2027-01-08", endDate: "2027-01-08" }

const frontOnTime: DashboardFront = {
  id: ids.front,
  companyId: ids.company,
  companyName: "Florestal Araguaia",
  name: "Fazenda Boa Vista",
  kind: "external",
  active: true,
  monthCostCents: 100_000,
  orderCountByStatus: { ...NO_ORDERS, pending: 1 },
  overdueOrderCount: 0,
  earlierUnfinishedOrderCount: 0,
  peopleCount: 7,
  teams: [{ ...buildTeam(), isMissingOrder: false }],
}
const frontMissingOrder: DashboardFront = {
  ...frontOnTime,
  id: buildId(301),
  name: "Fazenda Santa Rita",
  teams: [{ ...buildTeam({ name: "Colheita" }), isMissingOrder: true }],
}
const overdueFront: DashboardFront = {
  ...frontOnTime,
  id: buildId(302),
  name: "Fazenda Três Rios",
  overdueOrderCount: 1,
  earlierUnfinishedOrderCount: 2,
}

function buildDashboard(fronts: DashboardFront[]): Dashboard {
  const totals = sumTotals(fronts)
  const company = { id: ids.company, name: "Florestal Araguaia", ...totals }
  return { ...totals, date: "2027-01-08", companies: [company], fronts }
}

function renderDashboard(
  fronts = [frontOnTime, frontMissingOrder, overdueFront]
) {
  const api = createFakeApi()
  api.onGet("/dashboard").reply(() => [200, buildDashboard(fronts)])
  return renderApp({ role: "management", api })
}

it("lists fronts with overdue orders first, then those missing an order", async () => {
  await renderDashboard()

  const names = await screen.findAllByText(/^Fazenda/)

  expect(names.map((name) => name.props.children)).toEqual([
    "Fazenda Três Rios",
    "Fazenda Santa Rita",
    "Fazenda Boa Vista",
  ])
})

it("says so when no front has a problem", async () => {
  await renderDashboard([frontOnTime])

  expect(
    await screen.findByText("Todas as equipes pediram, sem atrasos.")
  ).toBeOnTheScreen()
})

it.each([
  ["Pendentes: 3", { status: ["pending"], ...TODAY }],
  ["1 pedido atrasado", { isOverdue: true, ...TODAY }],
  [
    "2 em aberto de dias anteriores",
    { status: ["pending", "preparing", "ready"], endDate: "2027-01-07" },
  ],
])("opens the orders behind %j", async (buttonName, expectedParams) => {
  const { api } = await renderDashboard()

  await pressButton(buttonName)

  expect(getLastParams(api, "/orders")).toMatchObject(expectedParams)
})

it("opens the report behind a front's share of the cost", async () => {
  const { api } = await renderDashboard()

  await pressButton("Ver por frente")
  await pressButton("Fazenda Boa Vista: R$ 1.000,00")

  expect(getLastParams(api, "/reports")).toMatchObject({
    frontId: [ids.front],
    startDate: "2027-01-01",
    endDate: "2027-01-08",
  })
})

it("lists the teams that have not ordered, with their supervisors", async () => {
  await renderDashboard()

  await pressButton("1 equipe ainda não pediu hoje")

  expect(
    screen.getByRole("button", { name: /Marcos Teixeira/ })
  ).toHaveTextContent(/Colheita/)
})

it("opens a front with its cost, today's orders and teams", async () => {
  const { api } = await renderDashboard()
  api.onGet("/orders").reply(200, buildPage([buildOrder()]))

  await pressButton(/Fazenda Santa Rita/)

  expect(getLastParams(api, "/orders")).toMatchObject({
    frontId: [frontMissingOrder.id],
    ...TODAY,
  })
  expect(screen.getByText("R$ 1.000,00")).toBeOnTheScreen()
  expect(await screen.findByText(/nº 1042/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: /Colheita/ })).toHaveTextContent(
    /Ainda não pediu hoje/
  )
})

it("updates on an order event", async () => {
  const fronts = [frontOnTime]
  const { emitMessages } = await renderDashboard(fronts)
  fronts.push(frontMissingOrder)

  await emitMessages(buildOrderEvent("order.created", buildOrder()))

  expect(await screen.findByLabelText("Pendentes: 2")).toBeOnTheScreen()
})

it("shows an order that becomes overdue without any event", async () => {
  const fronts = [frontOnTime]
  await renderDashboard(fronts)
  fronts[0] = { ...frontOnTime, overdueOrderCount: 1 }

  await advanceTime(30_000)

  expect(await screen.findByText("1 pedido atrasado")).toBeOnTheScreen()
})

it("dates the cached orders when it starts offline on a later day", async () => {
  const { api, services, closeApp } = await renderDashboard()
  await closeApp()
  jest.setSystemTime(new Date("2027-01-09T05:30:00-03:00"))
  api.onGet("/dashboard").networkError()

  await renderApp({ api, services })

  expect(await screen.findByText("Pedidos de 08/01/2027")).toBeOnTheScreen()
  expect(await screen.findByText("Dados de 08/01/2027 05:30")).toBeOnTheScreen()
})
