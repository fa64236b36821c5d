import type { Role } from "@matula/domain/access/roles"
import { screen } from "@testing-library/react-native"

import { pressButton, pressControl } from "./actions"
import { createFakeApi } from "./createFakeApi"
import { buildOrder, buildPage } from "./records"
import { renderApp } from "./renderApp"

/** Starts the app and opens `order` from the Orders tab. */
export async function openOrder(role: Role, order = buildOrder()) {
  const api = createFakeApi()
  api.onGet("/orders").reply(200, buildPage([order]))
  api.onGet(`/orders/${order.id}`).reply(200, order)
  api.onPost(`/orders/${order.id}/status`).reply(200, order)
  const app = await renderApp({ role, api })
  await pressControl("tab", "Pedidos")
  await pressButton(new RegExp(`nº ${order.orderNumber}`))
  await screen.findByLabelText("Andamento")
  return app
}
