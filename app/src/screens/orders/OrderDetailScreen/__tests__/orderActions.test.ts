import { screen } from "@testing-library/react-native"
import { Linking } from "react-native"
import { pressButton, pressHardwareBack, typeText } from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import { openOrder } from "testing/openOrder"
import { buildOrder, ids } from "testing/records"

const STATUS_PATH = `/orders/${ids.order}/status`

function queryStatusButton() {
  return screen.queryByRole("button", {
    name: /Cancelar|Confirmar|Iniciar|Marcar/,
  })
}

it.each([
  ["pending", "Cancelar pedido"],
  ["ready", "Confirmar retirada"],
] as const)(
  "offers the supervisor of a %s order only %s",
  async (status, expectedLabel) => {
    await openOrder("supervisor", buildOrder({ status }))

    expect(queryStatusButton()).toHaveTextContent(expectedLabel)
  }
)

it.each([
  ["supervisor", "preparing"],
  ["spectator", "pending"],
] as const)(
  "offers the %s no status change on a %s order",
  async (role, status) => {
    await openOrder(role, buildOrder({ status }))

    expect(queryStatusButton()).toBeNull()
  }
)

it("sends the cancellation's reason", async () => {
  const { api } = await openOrder("supervisor", buildOrder())
  await pressButton("Cancelar pedido")
  await typeText("Motivo (opcional)", "Choveu")

  await pressButton("Confirmar cancelamento")

  expect(listRequestBodies(api, STATUS_PATH)).toEqual([
    { expectedStatus: "pending", toStatus: "cancelled", reason: "Choveu" },
  ])
})

it("shows a failed cancellation's error once", async () => {
  const { api } = await openOrder("supervisor", buildOrder())
  api.onPost(STATUS_PATH).timeout()
  await pressButton("Cancelar pedido")

  await pressButton("Confirmar cancelamento")

  expect(screen.getAllByText(/O servidor demorou a responder/)).toHaveLength(1)
})

it("reports a cancellation that lost the race with the restaurant", async () => {
  const { api } = await openOrder("supervisor", buildOrder())
  api.onPost(STATUS_PATH).reply(409, {
    code: "status_conflict",
    message: "Pedido já atualizado",
    details: {},
  })
  api
    .onGet(`/orders/${ids.order}`)
    .reply(200, buildOrder({ status: "preparing" }))
  await pressButton("Cancelar pedido")

  await pressButton("Confirmar cancelamento")

  expect(screen.getByText("Pedido já atualizado")).toBeOnTheScreen()
  expect(queryStatusButton()).toBeNull()
})

it("requires a reason once the service date has passed", async () => {
  const { api } = await openOrder(
    "supervisor",
    buildOrder({ serviceDate: "2027-01-07" })
  )
  await pressButton("Cancelar pedido")

  await pressButton("Confirmar cancelamento")

  expect(screen.getByRole("alert")).toHaveTextContent(/Informe o motivo/)
  expect(api.history.post).toHaveLength(0)
})

it("closes the sheet before the screen on the back button", async () => {
  await openOrder("supervisor", buildOrder())
  await pressButton("Cancelar pedido")

  await pressHardwareBack()

  expect(screen.queryByText("Confirmar cancelamento")).toBeNull()
  expect(screen.getByLabelText("Andamento")).toBeOnTheScreen()
})

it("dials the restaurant's phone", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(undefined)
  await openOrder("supervisor", buildOrder({ status: "preparing" }))

  await pressButton("Ligar para o restaurante")

  expect(openUrl).toHaveBeenCalledWith("tel:63999990101")
})
