import { screen } from "@testing-library/react-native"
import { pressButton, pressControl } from "testing/actions"
import { getLastParams } from "testing/createFakeApi"
import { ids } from "testing/records"
import { renderApp } from "testing/renderApp"

import { createReportApi, openReports } from "./support"

async function openStatement() {
  const app = await openReports()
  await pressButton(/Medição dos restaurantes/)
  return app
}

it("opens the orders behind a line", async () => {
  const { api } = await openStatement()

  await pressButton(/10 almoços × R\$ 19,90/)

  expect(getLastParams(api, "/orders")).toMatchObject({
    supplierId: [ids.supplier],
    status: ["picked_up"],
    meal: ["lunch"],
    unitPriceCents: [1990],
  })
})

it("opens a restaurant's orders that are not picked up", async () => {
  const { api } = await openStatement()

  await pressButton("Ver os pedidos não retirados")

  expect(getLastParams(api, "/orders")).toMatchObject({
    supplierId: [ids.supplier],
    status: ["pending", "preparing", "ready"],
  })
})

it("is in the restaurant's History tab", async () => {
  await renderApp({ role: "restaurant", api: createReportApi() })

  await pressControl("tab", "Histórico")

  expect(await screen.findByText("10 almoços × R$ 22,00")).toBeOnTheScreen()
  expect(screen.getByLabelText("Retirado: R$ 199,00")).toBeOnTheScreen()
})
