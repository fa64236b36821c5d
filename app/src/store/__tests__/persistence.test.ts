import { addPeople } from "store/drafts/editDraft"
import { selectStartedDrafts } from "store/drafts/slice"
import { submitDraft } from "store/drafts/submitDraft"
import { signOut } from "store/session/thunks"
import type { FakeServices } from "testing/createFakeServices"
import { buildOrder, ids, people } from "testing/records"
import { startRuntime } from "testing/startRuntime"

import { FakePushGateway } from "../../../../dev/app/FakePushGateway"

// No test advances the clock, so a write that waits for a timer fails it.

const draftKey = {
  userId: ids.user,
  teamId: ids.team,
  serviceDate: "2027-01-08",
  type: "field",
} as const

async function startWithDraft() {
  const app = await startRuntime({ role: "supervisor" }, new FakePushGateway())
  app.store.dispatch(
    addPeople(draftKey, [
      { ...people.adriana, teamId: ids.team, teamName: "Plantio 1" },
    ])
  )
  return app
}

async function readStoredField(
  { keyValueStorage }: FakeServices,
  key: string,
  field: string
) {
  const storedSlice = JSON.parse(String(await keyValueStorage.getItem(key)))
  return JSON.parse(storedSlice[field])
}

it("stores the session before sign-in resolves", async () => {
  const { services } = await startRuntime(
    { role: "supervisor" },
    new FakePushGateway()
  )

  expect(
    await readStoredField(services, "matula:session", "current")
  ).toMatchObject({ user: { id: ids.user } })
})

it.each([
  ["matula:session", "current", null],
  ["matula:drafts", "byKey", {}],
])("empties %s before sign-out resolves", async (key, field, expectedValue) => {
  const { services, store } = await startWithDraft()

  await store.dispatch(signOut(ids.user))

  expect(await readStoredField(services, key, field)).toEqual(expectedValue)
})

it("stores a draft's id and attempt before its request is sent", async () => {
  const { api, services, store } = await startWithDraft()
  let storedDrafts = {}
  api.onPost("/orders").reply(async () => {
    storedDrafts = await readStoredField(services, "matula:drafts", "byKey")
    return [201, buildOrder()]
  })
  const drafts = selectStartedDrafts(store.getState(), ids.user)

  await Promise.all(drafts.map((draft) => store.dispatch(submitDraft(draft))))

  expect(Object.values(storedDrafts)).toEqual([
    { ...drafts[0], isUnconfirmed: true },
  ])
})
