import { act, screen } from "@testing-library/react-native"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import { buildOrder, ids, people } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

/** Today, with Adriana ticked and a server that accepts the order. */
async function renderDraft() {
  const app = await renderApp({ role: "supervisor" })
  app.api.onPost("/orders").reply(201, buildOrder())
  app.api.onGet(`/orders/${ids.order}`).reply(200, buildOrder())
  await pressControl("checkbox", /Adriana/)
  return app
}

async function submitDraft() {
  await pressButton(/Revisar pedido/)
  await pressButton("Enviar pedido")
}

async function renderUnconfirmedDraft() {
  const app = await renderDraft()
  app.api.onPost("/orders").timeout()
  await submitDraft()
  app.api.onPost("/orders").reply(200, buildOrder())
  return app
}

it("sends the people, the typed time and the note, without quantities", async () => {
  const { api } = await renderDraft()
  await pressButton(/Revisar pedido/)
  await pressButton("Alterar")
  await typeText("Horário de retirada", "715")
  await typeText("Observação para o restaurante", "Sem carne")

  await pressButton("Enviar pedido")

  expect(listRequestBodies(api, "/orders")).toEqual([
    {
      draftId: expect.any(String),
      teamId: ids.team,
      supplierId: ids.supplier,
      type: "field",
      serviceDate: "2027-01-08",
      employeeIds: [people.adriana.id],
      requestedTime: "07:15",
      note: "Sem carne",
    },
  ])
})

it.each([
  ["Horário de retirada", "2530"],
  ["Observação para o restaurante", "a".repeat(501)],
])("blocks the submit while %s is invalid", async (label, text) => {
  await renderDraft()
  await pressButton(/Revisar pedido/)
  await pressButton("Alterar")

  await typeText(label, text)

  expect(screen.getByRole("button", { name: "Enviar pedido" })).toBeDisabled()
})

it("leads from the confirmation to the order", async () => {
  await renderDraft()
  await submitDraft()

  await pressButton("Acompanhar pedido")

  expect(
    await screen.findByRole("heading", { name: "Pedido nº 1042" })
  ).toBeOnTheScreen()
})

it("deletes the draft once the order is known", async () => {
  await renderDraft()

  await submitDraft()
  await pressButton("Concluir")

  expect(screen.getByRole("checkbox", { name: /Adriana/ })).not.toBeChecked()
})

it("makes no request without a network", async () => {
  const { api, services } = await renderDraft()
  act(() => services.network.emitReport({ hasNetwork: false }))

  await submitDraft()

  expect(screen.getByText("Sem conexão — pedido não enviado")).toBeOnTheScreen()
  expect(api.history.post).toHaveLength(0)
})

it("submits when the probe has failed but the server answers", async () => {
  const { services } = await renderDraft()
  act(() =>
    services.network.emitReport({ hasNetwork: true, isServerReachable: false })
  )

  await submitDraft()

  expect(screen.getByText("Pedido nº 1042 enviado")).toBeOnTheScreen()
})

it("retries an unconfirmed submit with the same draftId", async () => {
  const { api } = await renderUnconfirmedDraft()
  expect(
    screen.getByText("Não foi possível confirmar o envio")
  ).toBeOnTheScreen()

  await pressButton("Tentar novamente")

  const [firstBody, retryBody] = listRequestBodies(api, "/orders")
  expect(retryBody).toEqual(firstBody)
  expect(screen.getByText("Pedido nº 1042 enviado")).toBeOnTheScreen()
})

it("retries from Today's notice with the reviewed restaurant", async () => {
  const { api } = await renderUnconfirmedDraft()
  await pressHardwareBack()

  await pressButton("Tentar novamente")

  expect(listRequestBodies(api, "/orders")[1].supplierId).toBe(ids.supplier)
})

it("keeps a person who is ticked during a slow retry", async () => {
  const { api } = await renderUnconfirmedDraft()
  api.onPost("/orders").withDelayInMs(5000).reply(200, buildOrder())
  await pressHardwareBack()
  await pressButton("Tentar novamente")

  await pressControl("checkbox", /João/)
  await advanceTime(5000)

  await pressButton("Concluir")
  expect(screen.getByRole("checkbox", { name: /João/ })).toBeChecked()
})

it("retries an unconfirmed submit after midnight with its own date", async () => {
  const { api } = await renderUnconfirmedDraft()
  jest.setSystemTime(new Date("2027-01-09T00:05:00-03:00"))
  await advanceTime(10_000)

  await pressButton("Tentar novamente")

  expect(listRequestBodies(api, "/orders")[1].serviceDate).toBe("2027-01-08")
  expect(screen.getByText("Pedido nº 1042 enviado")).toBeOnTheScreen()
})

it("moves a person ticked after a successful attempt to a new draft", async () => {
  const { api } = await renderUnconfirmedDraft()
  const details = { orderId: ids.order, orderNumber: 1042 }
  api
    .onPost("/orders")
    .reply(409, { code: "draft_already_submitted", message: "", details })
  await pressHardwareBack()
  await pressControl("checkbox", /João/)

  await submitDraft()
  await pressButton("Concluir")
  await submitDraft()

  const [firstBody, , newBody] = listRequestBodies(api, "/orders")
  expect(newBody.employeeIds).toEqual([people.joao.id])
  expect(newBody.draftId).not.toBe(firstBody.draftId)
})

it.each(["duplicate_people", "inactive_employees"])(
  "removes only the refused person after %s",
  async (code) => {
    const { api } = await renderDraft()
    const details = { people: [{ employeeId: people.joao.id }] }
    api
      .onPost("/orders")
      .reply(409, { code, message: "João foi recusado.", details })
    await pressControl("checkbox", /João/)
    await submitDraft()
    expect(screen.getByText("João foi recusado.")).toBeOnTheScreen()

    await pressButton("Remover 1 pessoa do pedido")
    await pressButton("Enviar pedido")

    expect(listRequestBodies(api, "/orders")[1].employeeIds).toEqual([
      people.adriana.id,
    ])
  }
)
