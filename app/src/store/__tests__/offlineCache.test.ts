import range from "lodash/range"
import { api } from "services/api/api"
import { ordersApi } from "services/api/orders"
import type { AppStore } from "store/createStore"
import { expireSession } from "store/session/slice"
import type { FakeServices } from "testing/createFakeServices"
import { buildId, buildOrder, buildPage, ids } from "testing/records"
import { emitAppState, startRuntime } from "testing/startRuntime"

import { FakePushGateway } from "../../../../dev/app/FakePushGateway"

const CACHE_KEY = "matula:cache"
const { getOrder, listOrders, listOpenOrders } = ordersApi.endpoints

async function startSignedIn() {
  const app = await startRuntime({ role: "restaurant" }, new FakePushGateway())
  app.api.onGet(/^\/orders\/.+/).reply(200, buildOrder())
  return app
}

async function loadOrders(store: AppStore, orderCount: number) {
  for (const index of range(orderCount)) {
    jest.advanceTimersByTime(1)
    await store.dispatch(getOrder.initiate(buildId(index)))
  }
}

async function readStoredCache({ keyValueStorage }: FakeServices) {
  await jest.advanceTimersByTimeAsync(5000)
  return String(await keyValueStorage.getItem(CACHE_KEY))
}

/** Restarts the process, and returns the cache entries that it restores. */
async function listRestoredEntries(services: FakeServices) {
  await readStoredCache(services)
  const { store } = await startRuntime({ services }, new FakePushGateway())
  return Object.values(store.getState()[api.reducerPath].queries)
}

it("keeps the 100 latest entries", async () => {
  const { store, services } = await startSignedIn()

  await loadOrders(store, 101)

  const orderIds = (await listRestoredEntries(services)).map(
    (entry) => entry?.originalArgs
  )
  expect(orderIds).toHaveLength(100)
  expect(orderIds).not.toContain(buildId(0))
})

it("keeps the queue when later entries fill the cache", async () => {
  const { store, services } = await startSignedIn()
  await store.dispatch(
    listOpenOrders.initiate({ companyId: [ids.company], today: "2027-01-08" })
  )

  await loadOrders(store, 101)

  expect(await listRestoredEntries(services)).toContainEqual(
    expect.objectContaining({ endpointName: "listOpenOrders" })
  )
})

it("stores only the entries that fit in 1.5 million characters", async () => {
  const app = await startSignedIn()
  app.api
    .onGet(/^\/orders\/.+/)
    .reply(200, buildOrder({ note: "x".repeat(400_000) }))

  await loadOrders(app.store, 5)

  expect(await listRestoredEntries(app.services)).toHaveLength(3)
})

it("keeps the other entries when one is too large", async () => {
  const app = await startSignedIn()
  await loadOrders(app.store, 1)
  jest.advanceTimersByTime(1)
  app.api
    .onGet("/orders")
    .reply(200, buildPage([buildOrder({ note: "x".repeat(2_000_000) })]))

  await app.store.dispatch(listOrders.initiate({}))

  expect(await listRestoredEntries(app.services)).toMatchObject([
    { endpointName: "getOrder" },
  ])
})

it("stores only the first page of a list", async () => {
  const app = await startSignedIn()
  app.api.onGet("/orders").reply(200, buildPage([], "next"))

  await app.store.dispatch(listOrders.initiate({}))
  await app.store.dispatch(listOrders.initiate({}, { direction: "forward" }))

  expect(app.api.history).toHaveLength(2)
  expect(await listRestoredEntries(app.services)).toMatchObject([
    { data: { pageParams: [null] } },
  ])
})

it("does not store search results", async () => {
  const { store, services } = await startSignedIn()

  await store.dispatch(listOrders.initiate({ searchText: "João" }))

  expect(await listRestoredEntries(services)).toEqual([])
})

it("is written at once when the app leaves the foreground", async () => {
  const { store, services } = await startSignedIn()
  await loadOrders(store, 1)

  emitAppState("background")

  expect(await services.keyValueStorage.getItem(CACHE_KEY)).toContain("Adriana")
})

it("discards a cache of another version", async () => {
  const { store, services } = await startSignedIn()
  await loadOrders(store, 1)
  const cache = JSON.parse(await readStoredCache(services))

  await services.keyValueStorage.setItem(
    CACHE_KEY,
    JSON.stringify({ ...cache, _persist: '{"version":0,"rehydrated":true}' })
  )

  expect(await listRestoredEntries(services)).toEqual([])
})

it("erases the stored data when the session expires", async () => {
  const { store, services } = await startSignedIn()
  await loadOrders(store, 1)
  expect(await readStoredCache(services)).toContain("Adriana")

  store.dispatch(expireSession())

  expect(await readStoredCache(services)).not.toContain("Adriana")
})
