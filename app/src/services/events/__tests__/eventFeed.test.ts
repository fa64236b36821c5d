import { ordersApi } from "services/api/orders"
import { selectUser } from "store/session/slice"
import { signOut } from "store/session/thunks"
import { FakeWebSocket } from "testing/FakeWebSocket"
import {
  buildId,
  buildOrder,
  buildOrderEvent,
  buildPage,
  ids,
} from "testing/records"
import { startRuntime } from "testing/startRuntime"

const ABNORMAL_CLOSE = { code: 1006 }

beforeEach(() => FakeWebSocket.installGlobal())

async function startConnectedFeed() {
  const app = await startRuntime({ role: "restaurant" })
  const socket = FakeWebSocket.getLatest()
  socket.acceptConnection()
  await jest.advanceTimersByTimeAsync(0)
  return { ...app, socket }
}

/** Closes the latest socket, and returns the time until the next is created. */
function measureReconnectDelay() {
  const socket = FakeWebSocket.getLatest()
  const closedAtMs = Date.now()
  socket.onclose?.(ABNORMAL_CLOSE)
  while (FakeWebSocket.getLatest() === socket && jest.getTimerCount() > 0) {
    jest.advanceTimersToNextTimer()
  }
  return Date.now() - closedAtMs
}

describe("the connection", () => {
  it("sends the token in the first message, not in the URL", async () => {
    const { socket } = await startConnectedFeed()

    expect(socket.url).toBe("wss://matula.example/api/events")
    expect(socket.sentMessages).toMatchObject([
      { type: "authenticate", token: "session-token" },
    ])
  })

  it("stays open while each ping is answered", async () => {
    const { socket } = await startConnectedFeed()

    await jest.advanceTimersByTimeAsync(25_000)
    socket.emitMessage({ type: "pong" })
    await jest.advanceTimersByTimeAsync(25_000)

    expect(socket.sentMessages.slice(1)).toEqual([
      { type: "ping" },
      { type: "ping" },
    ])
    expect(socket.isClosed).toBe(false)
  })

  it("is dropped 10 s after an unanswered ping", async () => {
    const { socket, store } = await startConnectedFeed()

    await jest.advanceTimersByTimeAsync(35_000)

    expect(socket.isClosed).toBe(true)
    expect(store.getState().connection.isFeedConnected).toBe(false)
  })

  it("is retried when it never opens", async () => {
    await startRuntime({ role: "restaurant" })

    await jest.advanceTimersByTimeAsync(11_000)

    expect(FakeWebSocket.instances).toHaveLength(2)
  })

  it("ignores a message type that it does not know", async () => {
    const { socket, store } = await startConnectedFeed()

    socket.emitMessage({ type: "menu.published" })

    expect(store.getState().connection.isFeedConnected).toBe(true)
  })

  it("ends the session when the server refuses the token", async () => {
    const { socket, store } = await startConnectedFeed()

    socket.onclose?.({ code: 4401 })

    expect(selectUser(store.getState())).toBeUndefined()
  })

  it("stays closed after sign-out", async () => {
    const { store } = await startConnectedFeed()

    await store.dispatch(signOut(ids.user))
    await jest.advanceTimersByTimeAsync(120_000)

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }])
  })
})

describe("reconnection", () => {
  it.each([
    [1, [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]],
    [0, [500, 1000, 2000, 4000, 8000, 15_000, 15_000]],
  ])(
    "backs off exponentially with a jitter of %d",
    async (jitter, expectedDelaysMs) => {
      await startConnectedFeed()
      const random = jest.spyOn(Math, "random").mockReturnValue(jitter)

      const delaysMs = expectedDelaysMs.map(measureReconnectDelay)
      random.mockRestore()

      expect(delaysMs).toEqual(expectedDelaysMs)
    }
  )

  it("resets the backoff once authenticated", async () => {
    await startConnectedFeed()
    measureReconnectDelay()
    measureReconnectDelay()

    FakeWebSocket.getLatest().acceptConnection()

    expect(measureReconnectDelay()).toBeLessThanOrEqual(1000)
  })

  it("skips the backoff when the network returns", async () => {
    const { socket, services } = await startConnectedFeed()
    services.network.emitReport({ hasNetwork: false })
    socket.onclose?.(ABNORMAL_CLOSE)

    services.network.emitReport({ hasNetwork: true })

    expect(FakeWebSocket.instances).toHaveLength(2)
  })

  it("notifies once about each order that arrived while the socket was dead", async () => {
    const { api, services } = await startConnectedFeed()
    const orders = [1, 2, 3].map((orderNumber) =>
      buildOrder({ id: buildId(1000 + orderNumber), orderNumber })
    )
    api.onGet("/orders").reply(200, buildPage(orders))

    await jest.advanceTimersByTimeAsync(36_000)
    FakeWebSocket.getLatest().acceptConnection()
    await jest.advanceTimersByTimeAsync(36_000)
    FakeWebSocket.getLatest().acceptConnection()
    await jest.advanceTimersByTimeAsync(0)

    expect(FakeWebSocket.instances).toHaveLength(3)
    expect(services.notifications.showNotification.mock.calls).toMatchObject([
      [{ title: "Novo pedido nº 1" }],
      [{ title: "Novo pedido nº 2" }],
      [{ title: "Novo pedido nº 3" }],
    ])
  })
})

it("refetches a query once when an event arrives during its request", async () => {
  const { socket, store, api } = await startConnectedFeed()
  const orderPath = `/orders/${ids.order}`
  api.onGet(orderPath).withDelayInMs(1000).reply(200, buildOrder())
  await jest.advanceTimersByTimeAsync(1000)
  void store.dispatch(ordersApi.endpoints.getOrder.initiate(ids.order))
  await jest.advanceTimersByTimeAsync(100)

  socket.emitMessage(buildOrderEvent("order.updated", buildOrder()))
  await jest.advanceTimersByTimeAsync(10_000)

  expect(api.history.filter(({ url }) => url === orderPath)).toHaveLength(2)
})

it("refetches at most 3 times for 100 events in a second", async () => {
  const { socket, store, api } = await startConnectedFeed()
  const query = store.dispatch(ordersApi.endpoints.listOrders.initiate({}))
  await jest.advanceTimersByTimeAsync(1000)
  api.resetHistory()

  for (let orderNumber = 1; orderNumber <= 100; orderNumber += 1) {
    const order = buildOrder({ orderNumber })
    api.onGet("/orders").reply(200, buildPage([order]))
    socket.emitMessage(buildOrderEvent("order.created", order))
    await jest.advanceTimersByTimeAsync(10)
  }
  await jest.advanceTimersByTimeAsync(5000)

  expect(api.history.length).toBeLessThanOrEqual(3)
  expect(store.getState().api.queries[query.queryCacheKey]?.data).toMatchObject(
    {
      pages: [{ items: [{ orderNumber: 100 }] }],
    }
  )
})
