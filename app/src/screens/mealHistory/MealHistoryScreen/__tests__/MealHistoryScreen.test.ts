import { calculateMealTotals } from "@matula/domain/mealHistory/calculateMealTotals"
import type { MealHistory } from "@matula/domain/mealHistory/schemas"
import type { Period } from "@matula/domain/time/calendar"
import { screen } from "@testing-library/react-native"
import { pressButton } from "testing/actions"
import { getLastParams } from "testing/createFakeApi"
import { openOrder } from "testing/openOrder"
import { buildOrder, people } from "testing/records"

const HISTORY_PATH = `/employees/${people.adriana.id}/meal-history`

const order = buildOrder({ serviceDate: "2026-03-17", status: "ready" })

function buildHistory({ startDate }: Period): MealHistory {
  const entries =
    startDate === "2026-03-01"
      ? [{ ...order, orderId: order.id, isGuest: true }]
      : []
  return {
    employee: { ...people.adriana, teamName: "Viveiro", active: false },
    lastServiceDate: order.serviceDate,
    totals: calculateMealTotals(entries),
    entries,
  }
}

async function openMealHistory() {
  const { api } = await openOrder("supervisor", order)
  api.onGet(HISTORY_PATH).reply(({ params }) => [200, buildHistory(params)])
  await pressButton(/Adriana Conceição Lima/)
  return api
}

it("opens on the month of the order", async () => {
  await openMealHistory()

  expect(screen.getByText("Março de 2026")).toBeOnTheScreen()
  expect(
    screen.getByRole("button", { name: /Café e almoço/ })
  ).toHaveTextContent(/^17mar.*Plantio 1 · nº 1042.*Outra equipe.*R\$ 30,50$/)
})

it("requests the whole previous month", async () => {
  const api = await openMealHistory()

  await pressButton("Mês anterior")

  expect(getLastParams(api, HISTORY_PATH)).toEqual({
    startDate: "2026-02-01",
    endDate: "2026-02-28",
  })
})

it("leads from an empty month to the month of the last order", async () => {
  await openMealHistory()
  await pressButton("Próximo mês")

  await pressButton("Ver março")

  expect(screen.getByText("Café e almoço")).toBeOnTheScreen()
})

it("keeps the month arrows when a month fails to load", async () => {
  const api = await openMealHistory()
  api.onGet(HISTORY_PATH).networkError()
  await pressButton("Próximo mês")
  await screen.findByText("Não foi possível carregar")

  await pressButton("Mês anterior")

  expect(screen.getByText("Café e almoço")).toBeOnTheScreen()
})
