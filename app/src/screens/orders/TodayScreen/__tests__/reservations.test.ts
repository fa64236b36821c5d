import { screen } from "@testing-library/react-native"
import { pressButton, pressControl } from "testing/actions"
import { buildOrder, buildPage, people } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

import { createApiWithReservation, findPerson } from "./support"

it("locks a person who is in another order of the same type", async () => {
  await renderApp({ role: "supervisor", api: createApiWithReservation() })

  expect(
    await findPerson(/Já está no pedido nº 1041 · Plantio 2/)
  ).toBeDisabled()
})

it("leads to the order once the whole team is in it", async () => {
  const order = buildOrder({ orderNumber: 1041 })
  const api = createApiWithReservation(
    Object.values(people).map(({ id }) => id)
  )
  api
    .onGet("/orders")
    .reply(({ params }) => [
      200,
      buildPage(params.orderNumber?.includes(1041) ? [order] : []),
    ])
  api.onGet(`/orders/${order.id}`).reply(200, order)
  await renderApp({ role: "supervisor", api })
  await screen.findByText(/Todos já estão/)
  await advanceTime(100)

  await pressButton("Todos já estão no pedido nº 1041")

  expect(
    await screen.findByRole("heading", { name: "Pedido nº 1041" })
  ).toBeOnTheScreen()
})

it("warns by name about the same meal through another type", async () => {
  await renderApp({ role: "supervisor", api: createApiWithReservation() })
  await pressControl("radio", "Escritório")
  await pressControl("checkbox", /José/)

  await pressButton(/Revisar pedido/)

  expect(
    screen.getByText(
      "José Ribamar Costa já tem almoço no pedido nº 1041 (Campo)."
    )
  ).toBeOnTheScreen()
})

it("names everyone with a repeated meal on request", async () => {
  const api = createApiWithReservation(
    Object.values(people).map(({ id }) => id)
  )
  await renderApp({ role: "supervisor", api })
  await pressControl("radio", "Escritório")
  await pressControl("checkbox", /Marcar todos/)
  await pressButton(/Revisar pedido/)

  await pressButton("Ver todos os nomes")

  expect(screen.getByText(/^4 pessoas já têm almoço/)).toHaveTextContent(
    /João Batista Ramos e José Ribamar Costa/
  )
})
