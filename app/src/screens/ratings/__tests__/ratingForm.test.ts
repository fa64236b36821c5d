import { act, screen } from "@testing-library/react-native"
import type { AxiosProgressEvent } from "axios"
import type { PickedPhoto } from "platform/Photos"
import { signOut } from "store/session/thunks"
import {
  pressButton,
  pressControl,
  pressHardwareBack,
  typeText,
} from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import { buildPickedPhoto } from "testing/createFakePhotos"
import type { FakeServices } from "testing/createFakeServices"
import {
  answerAllCriteria,
  createRatingApi,
  openRatingForm,
  RATING_PATH,
} from "testing/ratingActions"
import { buildPhoto, buildRating } from "testing/ratingRecords"
import { buildOrder, buildPage, ids } from "testing/records"
import { advanceTime, renderApp } from "testing/renderApp"

async function renderForm() {
  const app = await renderApp({ role: "supervisor", api: createRatingApi() })
  await openRatingForm()
  return app
}

async function pickPhotos(services: FakeServices, photos: PickedPhoto[]) {
  jest.mocked(services.photos.pickFromGallery).mockResolvedValueOnce(photos)
  await pressButton("Galeria")
}

function buildPickedPhotos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPickedPhoto(`${index + 1}.jpg`)
  )
}

function listUploadedIds(services: FakeServices) {
  return jest.mocked(services.photos.getUploadPart).mock.calls.flat()
}

it("starts without answers and counts the missing ones", async () => {
  await renderForm()
  expect(screen.getByText("Faltam 6 respostas")).toBeDisabled()

  await pressControl("radio", "Higiene: Não conforme")

  expect(screen.getByText("Faltam 5 respostas")).toBeDisabled()
})

it("sends the answers, comments, photos and note", async () => {
  const { api, services } = await renderForm()
  await answerAllCriteria()
  await pressControl("radio", "Temperatura: Não conforme")
  await typeText("Comentário: Temperatura", "Chegou morno.")
  await pressButton("Comentar: Higiene")
  await typeText("Comentário: Higiene", "Tudo limpo.")
  await pickPhotos(services, buildPickedPhotos(2))
  await typeText(/Observação geral/, "Obrigado.")

  await pressButton("Enviar avaliação")

  expect(listRequestBodies(api, RATING_PATH)).toEqual([
    {
      criteria: [
        { code: "temperature", compliant: false, comment: "Chegou morno." },
        { code: "quantity", compliant: true, comment: null },
        { code: "hygiene", compliant: true, comment: "Tudo limpo." },
        { code: "packaging", compliant: true, comment: null },
        { code: "punctuality", compliant: true, comment: null },
        { code: "menu", compliant: true, comment: null },
      ],
      note: "Obrigado.",
      mediaIds: [buildPhoto(1).mediaId, buildPhoto(2).mediaId],
    },
  ])
  expect(await screen.findByText("Nada a avaliar")).toBeOnTheScreen()
})

it.each(["Reenviar a foto 2", "Enviar avaliação"])(
  "resends only the failed second of three photos on %s",
  async (buttonName) => {
    const { api, services } = await renderForm()
    api.onPost("/media").reply(() => {
      const uploadCount = listUploadedIds(services).length
      return uploadCount === 2 ? [502] : [201, buildPhoto(uploadCount)]
    })
    await answerAllCriteria()
    await pickPhotos(services, buildPickedPhotos(3))
    expect(screen.getByText(/A foto 2 não foi enviada/)).toBeOnTheScreen()

    await pressButton(buttonName)

    expect(listUploadedIds(services)).toEqual([
      "1.jpg",
      "2.jpg",
      "3.jpg",
      "2.jpg",
    ])
  }
)

it("does not send the rating while a photo keeps failing", async () => {
  const { api, services } = await renderForm()
  api.onPost("/media").networkError()
  await answerAllCriteria()
  await pickPhotos(services, buildPickedPhotos(1))

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/não enviada: 1 foto falhou/)).toBeOnTheScreen()
  expect(listRequestBodies(api, RATING_PATH)).toEqual([])
})

it("shows the progress of an upload that may take five minutes", async () => {
  const { api, services } = await renderForm()
  api.onPost("/media").reply(({ onUploadProgress }) => {
    onUploadProgress?.({ progress: 0.4 } as AxiosProgressEvent)
    return new Promise((resolve) =>
      setTimeout(() => resolve([201, buildPhoto(1)]), 1000)
    )
  })

  await pickPhotos(services, buildPickedPhotos(1))

  expect(screen.getByLabelText("Envio da foto 1")).toHaveAccessibilityValue({
    now: 40,
  })
  expect(api.history.post).toMatchObject([{ timeout: 300_000 }])
  await advanceTime(1000)
  expect(screen.getByLabelText("Foto 1 enviada")).toBeOnTheScreen()
})

it.each([
  [{ byteCount: 0 }, "a.jpg: O arquivo está vazio."],
  [{ byteCount: 11_000_000 }, "a.jpg: A foto passa do limite de 10 MB."],
])("refuses a file of %j and keeps the others", async (file, message) => {
  const { services } = await renderForm()

  await pickPhotos(services, [
    buildPickedPhoto("a.jpg", file),
    buildPickedPhoto("b.jpg"),
  ])

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(listUploadedIds(services)).toEqual(["b.jpg"])
})

it("takes six of eight photos and names the limit", async () => {
  const { services } = await renderForm()

  await pickPhotos(services, buildPickedPhotos(8))

  expect(listUploadedIds(services)).toHaveLength(6)
  expect(
    screen.getByText("O limite é de 6 fotos: 2 ficaram de fora.")
  ).toBeOnTheScreen()
})

it("deletes a removed photo from the device and the server", async () => {
  const { api, services } = await renderForm()
  await pickPhotos(services, buildPickedPhotos(2))

  await pressButton("Remover a foto 2")

  expect(jest.mocked(services.photos.deletePhoto).mock.calls).toEqual([
    ["2.jpg"],
  ])
  expect(api.history.delete).toMatchObject([
    { url: `/media/${buildPhoto(2).mediaId}` },
  ])
})

it("deletes a draft's photos on sign-out", async () => {
  const { services, store } = await renderForm()
  await pickPhotos(services, buildPickedPhotos(1))

  await act(() => store.dispatch(signOut(ids.user)))

  expect(services.photos.deletePhoto).toHaveBeenCalledWith("1.jpg")
})

it("uploads a photo again when its upload has expired", async () => {
  const { api, services } = await renderForm()
  const details = { mediaIds: [buildPhoto(1).mediaId] }
  api
    .onPost(RATING_PATH)
    .reply(({ data }) =>
      data.includes(buildPhoto(1).mediaId)
        ? [404, { code: "unknown_photos", message: "", details }]
        : [201, buildRating()]
    )
  await answerAllCriteria()
  await pickPhotos(services, buildPickedPhotos(2))

  await pressButton("Enviar avaliação")

  expect(listRequestBodies(api, RATING_PATH).at(-1).mediaIds).toEqual([
    buildPhoto(3).mediaId,
    buildPhoto(2).mediaId,
  ])
})

it("keeps the form when the rating gets no response", async () => {
  const { api } = await renderForm()
  api.onPost(RATING_PATH).timeout()
  await answerAllCriteria()

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/Não foi possível confirmar/)).toBeOnTheScreen()
  expect(screen.getByText(/6 de 6 respondidos/)).toBeOnTheScreen()
})

it("closes the form when an earlier attempt had succeeded", async () => {
  const { api } = await renderForm()
  api
    .onPost(RATING_PATH)
    .reply(409, { code: "order_already_rated", message: "", details: {} })
  await answerAllCriteria()

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/já tinha sido avaliado/)).toBeOnTheScreen()
  expect(screen.queryByText("Avaliar refeição")).toBeNull()
})

it("keeps the draft after leaving the screen", async () => {
  await renderForm()
  await typeText(/Observação geral/, "Faltou sal.")
  await pressHardwareBack()

  await pressButton(/Rascunho/)

  expect(screen.getByDisplayValue("Faltou sal.")).toBeOnTheScreen()
})

it("reopens the form when the process is killed behind the gallery", async () => {
  const { api, services, closeApp } = await renderForm()
  await pressControl("radio", "Higiene: Não conforme")
  await pickPhotos(services, buildPickedPhotos(1))
  jest
    .mocked(services.photos.pickFromGallery)
    .mockReturnValueOnce(new Promise(() => {}))
  await pressButton("Galeria")
  await closeApp()

  await renderApp({ api, services })

  expect(await screen.findByLabelText("Higiene: Não conforme")).toBeChecked()
  expect(screen.getByLabelText("Foto 1 enviada")).toBeOnTheScreen()
})

it("opens the form of a listed order without a connection", async () => {
  const api = createRatingApi()
  api.onGet(`/orders/${ids.order}`).networkError()
  await renderApp({ role: "supervisor", api })

  await openRatingForm()

  expect(screen.getByText("Faltam 6 respostas")).toBeOnTheScreen()
})

it("counts the user's unrated orders of the last 7 days in the badge", async () => {
  const { api } = await renderApp({
    role: "supervisor",
    api: createRatingApi(),
  })

  expect(
    await screen.findByRole("tab", { name: "Avaliações, 1 aguardando" })
  ).toBeOnTheScreen()
  expect(api.history.get.map(({ params }) => params)).toContainEqual(
    expect.objectContaining({
      createdBy: [ids.user],
      status: ["picked_up"],
      hasRating: false,
      startDate: "2027-01-02",
    })
  )
})

it.each([
  ["its author", { createdBy: ids.user }, 1],
  ["another supervisor", { createdBy: ids.otherUser }, 0],
  ["its author once it is rated", { hasRating: true }, 0],
])(
  "counts a picked-up order's rating buttons for %s",
  async (_user, overrides, expectedCount) => {
    const order = buildOrder({ status: "picked_up", ...overrides })
    const api = createRatingApi()
    api.onGet("/orders").reply(200, buildPage([order]))
    api.onGet(`/orders/${order.id}`).reply(200, order)
    await renderApp({ role: "supervisor", api })
    await pressControl("tab", "Pedidos")

    await pressButton(/nº 1042/)

    expect(screen.getByText("Pedido nº 1042")).toBeOnTheScreen()
    expect(screen.queryAllByText("Avaliar refeição")).toHaveLength(
      expectedCount
    )
  }
)
