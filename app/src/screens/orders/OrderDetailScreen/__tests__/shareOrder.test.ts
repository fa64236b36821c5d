import { screen } from "@testing-library/react-native"
import { pressButton, pressHardwareBack } from "testing/actions"
import { openOrder } from "testing/openOrder"
import { buildOrder, ids } from "testing/records"
import { advanceTime } from "testing/renderApp"

const PACKING_LIST_PATH = `/orders/${ids.order}/packing-list`

type Response = [number, ArrayBuffer, Record<string, string>]

function encodeText(text: string) {
  return new TextEncoder().encode(text).buffer
}

const pdfResponse: Response = [
  200,
  encodeText("%PDF"),
  {
    "content-type": "application/pdf",
    "content-disposition": 'attachment; filename="romaneio-1042.pdf"',
  },
]

function respondAfterOneMinute() {
  return new Promise<Response>((resolve) =>
    setTimeout(() => resolve(pdfResponse), 60_000)
  )
}

async function openShareSheet() {
  const order = buildOrder({ note: "Sem pimenta & sem sal" })
  const { api, services } = await openOrder("supervisor", order)
  api.onGet(PACKING_LIST_PATH).reply(() => pdfResponse)
  await pressButton("Compartilhar pedido")
  return { api, sharing: services.sharing }
}

it("shares a text summary without the people's names", async () => {
  const { sharing } = await openShareSheet()

  await pressButton(/Resumo em texto/)

  expect(sharing.shareText.mock.lastCall?.[0].split("\n")).toEqual([
    "Pedido nº\u00a01042 · Campo · Pendente",
    "Florestal Araguaia",
    "Fazenda Boa Vista · Plantio 1",
    "Restaurante: Cantina do Cerrado",
    "Retirada: sexta, 08/01/2027, às 06:30",
    "1 pessoa: 1 café e 1 almoço",
    "Gelo: 1,5 L (1 garrafão)",
    "Total: R$ 30,50",
    "Observação: Sem pimenta & sem sal",
  ])
})

it("shares the packing list under the server's file name", async () => {
  const { sharing } = await openShareSheet()

  await pressButton(/Romaneio/)

  expect(sharing.shareFile).toHaveBeenCalledWith({
    fileName: "romaneio-1042.pdf",
    mimeType: "application/pdf",
    bytes: encodeText("%PDF"),
  })
  expect(screen.queryByText("Romaneio em PDF")).toBeNull()
})

it("ignores a second press during a slow download", async () => {
  const { api, sharing } = await openShareSheet()
  api.onGet(PACKING_LIST_PATH).reply(respondAfterOneMinute)
  await pressButton(/Romaneio/)
  await screen.findByText("Preparando o arquivo…")

  await pressButton(/Romaneio/)
  await advanceTime(61_000)

  expect(sharing.shareFile).toHaveBeenCalledTimes(1)
})

it("cancels the download when the sheet is closed", async () => {
  const { api, sharing } = await openShareSheet()
  api.onGet(PACKING_LIST_PATH).reply(respondAfterOneMinute)
  await pressButton(/Romaneio/)

  await pressHardwareBack()
  await advanceTime(61_000)

  expect(sharing.shareFile).not.toHaveBeenCalled()
})

it("shows the server's message for a refused download", async () => {
  const { api } = await openShareSheet()
  const body = { code: "forbidden", message: "Ação negada.", details: {} }
  api
    .onGet(PACKING_LIST_PATH)
    .reply(() => [
      403,
      encodeText(JSON.stringify(body)),
      { "content-type": "application/json; charset=utf-8" },
    ])

  await pressButton(/Romaneio/)

  expect(screen.getByRole("alert")).toHaveTextContent("Ação negada.")
})

it("does not share a captive portal's page", async () => {
  const { api } = await openShareSheet()
  api
    .onGet(PACKING_LIST_PATH)
    .reply(() => [200, encodeText("<html>"), { "content-type": "text/html" }])

  await pressButton(/Romaneio/)

  expect(screen.getByRole("alert")).toHaveTextContent(/não respondeu/)
})

it("retries after the file could not be saved", async () => {
  const { sharing } = await openShareSheet()
  sharing.shareFile.mockRejectedValueOnce(new Error("ENOSPC"))
  await pressButton(/Romaneio/)
  await screen.findByText(/Não foi possível salvar o arquivo/)

  await pressButton("Tentar novamente")

  expect(sharing.shareFile).toHaveBeenCalledTimes(2)
})
