import type { Order } from "@matula/domain/orders/schemas"
import { screen } from "@testing-library/react-native"
import { pressButton } from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import {
  buildId,
  buildOrder,
  buildOrderEvent,
  buildPage,
  ids,
} from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

const STATUS_PATH = `/orders/${ids.order}/status`

function renderQueue(orders: Order[]) {
  const api = createFakeApi()
  api
    .onGet("/orders")
    .reply(({ params }) => [
      200,
      buildPage(
        orders.filter(
          ({ serviceDate }) =>
            serviceDate >= params.startDate || serviceDate <= params.endDate
        )
      ),
    ])
  return renderApp({ role: "restaurant", api })
}

function buildNumberedOrder(orderNumber: number, overrides: Partial<Order>) {
  return buildOrder({
    id: buildId(1000 + orderNumber),
    orderNumber,
    ...overrides,
  })
}

const mixedOrders = [
  buildNumberedOrder(1, { serviceDate: "2027-01-09" }),
  buildNumberedOrder(2, { status: "ready" }),
  buildNumberedOrder(3, { requestedTime: "11:30" }),
  buildNumberedOrder(4, { requestedTime: "06:30" }),
  buildNumberedOrder(5, { status: "preparing" }),
  buildNumberedOrder(6, { serviceDate: "2027-01-07" }),
]

it("sorts today's orders by status and time, before later dates", async () => {
  await renderQueue(mixedOrders)

  const cards = await screen.findAllByLabelText(/^Pedido nº/)

  expect(cards.map((card) => card.props["aria-label"])).toEqual([
    "Pedido nº\u00a04",
    "Pedido nº\u00a03",
    "Pedido nº\u00a05",
    "Pedido nº\u00a02",
    "Pedido nº\u00a01",
  ])
})

it("totals only today's orders that are not ready", async () => {
  await renderQueue(mixedOrders)

  expect(
    await screen.findByText("A preparar hoje · 3 pedidos")
  ).toBeOnTheScreen()
  expect(screen.getByLabelText("Almoços: 3")).toBeOnTheScreen()
})

it("counts the pending orders of today and later in the tab badge", async () => {
  await renderQueue(mixedOrders)

  expect(
    await screen.findByRole("tab", { name: "Fila, 3 aguardando" })
  ).toBeOnTheScreen()
})

it("shows an earlier day's order when its section is expanded", async () => {
  await renderQueue([buildOrder({ serviceDate: "2027-01-07" })])

  await pressButton("Dias anteriores · 1")

  expect(screen.getByLabelText("Pedido nº 1042")).toHaveTextContent(/Atrasado/)
})

it("shows a new order on its event", async () => {
  const orders: Order[] = []
  const { emitMessages } = await renderQueue(orders)
  orders.push(buildOrder())

  await emitMessages(buildOrderEvent("order.created", buildOrder()))

  expect(await screen.findByText("Pendentes · 1")).toBeOnTheScreen()
})

it("lists an order's names on request", async () => {
  await renderQueue([buildOrder()])

  await pressButton("Ver 1 nome")

  expect(screen.getByText("1. Adriana Conceição Lima")).toBeOnTheScreen()
})

it("sends the shown status as expectedStatus", async () => {
  const { api } = await renderQueue([buildOrder()])
  api.onPost(STATUS_PATH).reply(200, buildOrder({ status: "preparing" }))

  await pressButton("Iniciar preparo")

  expect(listRequestBodies(api, STATUS_PATH)).toMatchObject([
    { expectedStatus: "pending", toStatus: "preparing" },
  ])
})

it.each([
  [100, ["preparing"]],
  [1000, ["preparing", "ready"]],
])(
  "on a second tap %i ms after a status change, has sent %j",
  async (delayMs, expectedStatuses) => {
    const orders = [buildOrder()]
    const { api } = await renderQueue(orders)
    await screen.findByText("Pendentes · 1")
    orders[0] = buildOrder({ status: "preparing" })
    api.onPost(STATUS_PATH).reply(200, orders[0])
    await pressButton("Iniciar preparo")
    await advanceTime(delayMs)

    await pressButton("Marcar como pronto")

    expect(
      listRequestBodies(api, STATUS_PATH).map((body) => body.toStatus)
    ).toEqual(expectedStatuses)
  }
)

it("reloads the queue after a status conflict", async () => {
  const orders = [buildOrder()]
  const { api } = await renderQueue(orders)
  await screen.findByText("Pendentes · 1")
  api.onPost(STATUS_PATH).reply(409, {
    code: "status_conflict",
    message: "Pedido já atualizado",
    details: {},
  })
  orders.pop()

  await pressButton("Iniciar preparo")

  expect(screen.getByText("Pedido já atualizado")).toBeOnTheScreen()
  expect(await screen.findByText("Nada na fila de hoje")).toBeOnTheScreen()
})
