import { act, screen } from "@testing-library/react-native"
import { navigationRef } from "navigation/navigationRef"
import { pressButton, pressControl } from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import { createFakeServices } from "testing/createFakeServices"
import { buildId, buildOrder, buildRoster, ids, people } from "testing/records"
import { renderApp } from "testing/renderApp"

// Phones hold drafts in these formats. Never edit the files: add a migration.
import storedDrafts from "./storedDrafts.version1.json"
import storedRatingDrafts from "./storedRatingDrafts.version1.json"

async function renderWithStoredValue(key: string, value: object) {
  const services = createFakeServices()
  await services.keyValueStorage.setItem(key, JSON.stringify(value))
  return renderApp({ role: "supervisor", services })
}

it("opens a whole order draft of version 1", async () => {
  const { api } = await renderWithStoredValue("matula:drafts", storedDrafts)
  expect(
    await screen.findByRole("checkbox", { name: /Zélia Nunes/ })
  ).toBeChecked()

  await pressButton(/Revisar pedido/)
  await pressButton("Enviar pedido")

  expect(listRequestBodies(api, "/orders")).toEqual([
    {
      draftId: "6f1d3c1e-52b7-4c0a-9a55-3d2f8e7b9c41",
      teamId: ids.team,
      type: "field",
      serviceDate: "2027-01-08",
      employeeIds: [people.adriana.id, buildId(201)],
      supplierId: ids.supplier,
      requestedTime: "07:15",
      note: "Sem carne",
    },
  ])
})

it("opens a whole rating draft of version 1", async () => {
  const { api } = await renderWithStoredValue(
    "matula:ratingDrafts",
    storedRatingDrafts
  )
  api
    .onGet(`/orders/${ids.order}`)
    .reply(200, buildOrder({ status: "picked_up" }))
  api.onPost("/media").reply(201, { mediaId: buildId(302), url: "" })
  act(() => navigationRef.navigate("RateMeal", { orderId: ids.order }))

  await pressButton(/Enviar avaliação/)

  expect(listRequestBodies(api, `/orders/${ids.order}/rating`)).toMatchObject([
    {
      criteria: [
        { code: "temperature", compliant: false, comment: "Chegou fria" },
        ...Array(5).fill({ compliant: true }),
      ],
      note: "Terceira vez no mês",
      mediaIds: [buildId(301), buildId(302)],
    },
  ])
})

it("keeps a draft through a render error and the recovery screen", async () => {
  const rosterPath = `/teams/${ids.team}/roster`
  const { api, emitMessages } = await renderApp({ role: "supervisor" })
  await pressControl("checkbox", /Adriana/)
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {})
  api.onGet(rosterPath).reply(200, {})
  await emitMessages({ type: "company.updated", companyId: ids.company })
  consoleError.mockRestore()
  api.onGet(rosterPath).reply(200, buildRoster())

  await pressButton("Voltar ao Matula")

  expect(await screen.findByRole("checkbox", { name: /Adriana/ })).toBeChecked()
})
