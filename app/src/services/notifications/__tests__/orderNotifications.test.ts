import type { Role } from "@matula/domain/access/roles"
import type { PushMessage } from "services/events/PushGateway"
import { signOut } from "store/session/thunks"
import type { FakeServices } from "testing/createFakeServices"
import { buildOrder, buildOrderEvent, buildPage, ids } from "testing/records"
import { type StartOptions, startRuntime } from "testing/startRuntime"

import { FakePushGateway } from "../../../../../dev/app/FakePushGateway"

const created = buildOrderEvent("order.created", buildOrder())
const preparing = buildOrderEvent(
  "order.updated",
  buildOrder({ status: "preparing" })
)
const ready = { ...preparing, status: "ready" } as const
const pickedUp = { ...preparing, status: "picked_up" } as const
const cancelled = { ...preparing, status: "cancelled" } as const
const rated = { ...pickedUp, type: "rating.created" } as const

async function startProcess(options: StartOptions) {
  const gateway = new FakePushGateway()
  const app = await startRuntime(options, gateway)

  async function emitMessages(...messages: PushMessage[]) {
    gateway.emitMessages(...messages)
    await jest.advanceTimersByTimeAsync(100)
  }
  return { ...app, emitMessages }
}

function listNotifications({ notifications }: FakeServices) {
  return notifications.showNotification.mock.calls.flat()
}

it.each<[Role, string, string, PushMessage]>([
  ["restaurant", "Novo pedido nº 1042", "newOrders", created],
  ["restaurant", "Pedido nº 1042 cancelado", "updates", cancelled],
  ["restaurant", "Pedido nº 1042 avaliado", "updates", rated],
  ["supervisor", "Pedido nº 1042 pronto para retirada", "updates", ready],
])("tells a %s: %s", async (role, title, channel, event) => {
  const { services, emitMessages } = await startProcess({ role })

  await emitMessages(event)

  expect(listNotifications(services)).toMatchObject([
    { title, channel, body: "Florestal Araguaia · 08/01/2027" },
  ])
})

it.each<[Role, string, PushMessage]>([
  ["restaurant", "their own action", { ...created, actorUserId: ids.user }],
  [
    "restaurant",
    "an earlier date",
    { ...cancelled, serviceDate: "2027-01-07" },
  ],
  ["restaurant", "a colleague's progress", ready],
  ["supervisor", "another's order", { ...ready, createdBy: ids.otherUser }],
  ["supervisor", "a new order", created],
  ["management", "a new order", created],
])("does not notify a %s about %s", async (role, _description, event) => {
  const { services, emitMessages } = await startProcess({ role })

  await emitMessages(event)

  expect(listNotifications(services)).toEqual([])
})

it("does not repeat a notification after a restart", async () => {
  const { api, services, emitMessages } = await startProcess({
    role: "restaurant",
  })
  api.onGet("/orders").reply(200, buildPage([buildOrder()]))
  await emitMessages(created)

  const restartedApp = await startProcess({ api, services })
  await restartedApp.emitMessages({ type: "authenticated" })

  expect(listNotifications(services)).toHaveLength(1)
})

it("retries a failed catch-up at the next heartbeat", async () => {
  const { api, services, emitMessages } = await startProcess({
    role: "restaurant",
  })
  api.onGet("/orders").timeout()
  await emitMessages({ type: "authenticated" })
  api.onGet("/orders").reply(200, buildPage([buildOrder()]))

  await emitMessages({ type: "pong" })

  expect(listNotifications(services)).toMatchObject([
    { title: "Novo pedido nº 1042" },
  ])
})

it("makes no request at a heartbeat once caught up", async () => {
  const { api, emitMessages } = await startProcess({ role: "restaurant" })
  await emitMessages({ type: "authenticated" })
  api.resetHistory()

  await emitMessages({ type: "pong" })

  expect(api.history).toHaveLength(0)
})

it.each<[Role, string, PushMessage, PushMessage]>([
  ["restaurant", "in preparation", created, preparing],
  ["restaurant", "cancelled", created, cancelled],
  ["supervisor", "picked up", ready, { ...pickedUp, actorUserId: ids.user }],
])(
  "dismisses a %s's notification once the order is %s",
  async (role, _status, event, laterEvent) => {
    const { services, emitMessages } = await startProcess({ role })

    await emitMessages(event, laterEvent)

    expect(services.notifications.dismissNotification.mock.calls).toEqual([
      [listNotifications(services)[0]?.id],
    ])
  }
)

it("dismisses every notification at sign-out", async () => {
  const { services, store } = await startProcess({ role: "restaurant" })

  await store.dispatch(signOut(ids.user))

  expect(services.notifications.dismissAllNotifications).toHaveBeenCalledTimes(
    1
  )
})
