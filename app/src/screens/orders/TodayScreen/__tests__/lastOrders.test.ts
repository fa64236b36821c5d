import { screen } from "@testing-library/react-native"
import { pressButton } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { buildId, buildRoster, people } from "testing/records"
import { renderApp } from "testing/renderApp"

import {
  buildLastOrder,
  createApiWithReservation,
  findPerson,
  ROSTER_PATH,
} from "./support"

it("opens on a recent order type rather than one used months ago", async () => {
  const api = createFakeApi()
  const lastOrders = [
    buildLastOrder({ type: "field", serviceDate: "2026-10-01" }),
    buildLastOrder({ type: "office", serviceDate: "2027-01-07" }),
  ]
  api.onGet(ROSTER_PATH).reply(200, buildRoster({ lastOrders }))

  await renderApp({ role: "supervisor", api })

  expect(await screen.findByRole("radio", { name: "Escritório" })).toBeChecked()
})

it("preselects the last order's restaurant among several", async () => {
  const api = createFakeApi()
  const supplier = { id: buildId(30), name: "Dona Neide", pricesCents: null }
  const roster = buildRoster({
    suppliers: [...buildRoster().suppliers, supplier],
    lastOrders: [buildLastOrder({ supplierId: supplier.id })],
  })
  api.onGet(ROSTER_PATH).reply(200, roster)
  await renderApp({ role: "supervisor", api })
  await pressButton("Repetir último")

  await pressButton(/Revisar pedido/)

  expect(screen.getByRole("radio", { name: "Dona Neide" })).toBeChecked()
})

it("repeats the last order's people who are not locked", async () => {
  const api = createApiWithReservation()
  const employeeIds = [people.antonio.id, people.jose.id]
  api
    .onGet(ROSTER_PATH)
    .reply(200, buildRoster({ lastOrders: [buildLastOrder({ employeeIds })] }))
  await renderApp({ role: "supervisor", api })
  await findPerson(/Já está no pedido/)

  await pressButton("Repetir último")

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(
    /Antônio/
  )
})

it("repeats all orders of the last day, and none scheduled for later", async () => {
  const api = createFakeApi()
  const lastOrders = [
    buildLastOrder({
      serviceDate: "2027-01-20",
      employeeIds: [people.jose.id],
    }),
    buildLastOrder({ employeeIds: [people.joao.id] }),
    buildLastOrder({ employeeIds: [people.adriana.id, people.antonio.id] }),
  ]
  api.onGet(ROSTER_PATH).reply(200, buildRoster({ lastOrders }))
  await renderApp({ role: "supervisor", api })

  await pressButton("Repetir último")

  expect(screen.getByText("3 de 4 presentes")).toBeOnTheScreen()
})
