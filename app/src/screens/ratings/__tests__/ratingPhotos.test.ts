import { screen } from "@testing-library/react-native"
import type { AxiosProgressEvent } from "axios"
import { pressButton } from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import { buildPickedPhoto } from "testing/createFakePhotos"
import type { FakeServices } from "testing/createFakeServices"
import {
  answerAllCriteria,
  buildPickedPhotos,
  pickPhotos,
  RATING_PATH,
  renderRatingForm,
} from "testing/ratingActions"
import { buildPhoto, buildRating } from "testing/ratingRecords"
import { advanceTime } from "testing/renderApp"

function listUploadedIds(services: FakeServices) {
  return jest.mocked(services.photos.getUploadPart).mock.calls.flat()
}

it.each(["Reenviar a foto 2", "Enviar avaliação"])(
  "resends only the failed second of three photos on %s",
  async (buttonName) => {
    const { api, services } = await renderRatingForm()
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
  const { api, services } = await renderRatingForm()
  api.onPost("/media").networkError()
  await answerAllCriteria()
  await pickPhotos(services, buildPickedPhotos(1))

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/não enviada: 1 foto falhou/)).toBeOnTheScreen()
  expect(listRequestBodies(api, RATING_PATH)).toEqual([])
})

it("shows the progress of an upload that may take five minutes", async () => {
  const { api, services } = await renderRatingForm()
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
  const { services } = await renderRatingForm()

  await pickPhotos(services, [
    buildPickedPhoto("a.jpg", file),
    buildPickedPhoto("b.jpg"),
  ])

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(listUploadedIds(services)).toEqual(["b.jpg"])
})

it("takes six of eight photos and names the limit", async () => {
  const { services } = await renderRatingForm()

  await pickPhotos(services, buildPickedPhotos(8))

  expect(listUploadedIds(services)).toHaveLength(6)
  expect(
    screen.getByText("O limite é de 6 fotos: 2 ficaram de fora.")
  ).toBeOnTheScreen()
})

it("deletes a removed photo from the device and the server", async () => {
  const { api, services } = await renderRatingForm()
  await pickPhotos(services, buildPickedPhotos(2))

  await pressButton("Remover a foto 2")

  expect(jest.mocked(services.photos.deletePhoto).mock.calls).toEqual([
    ["2.jpg"],
  ])
  expect(api.history.delete).toMatchObject([
    { url: `/media/${buildPhoto(2).mediaId}` },
  ])
})

it("uploads a photo again when its upload has expired", async () => {
  const { api, services } = await renderRatingForm()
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
