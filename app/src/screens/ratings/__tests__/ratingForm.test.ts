import { act, screen } from "@testing-library/react-native"
import { pressButton, pressControl, typeText } from "testing/actions"
import { listRequestBodies } from "testing/createFakeApi"
import {
  answerAllCriteria,
  buildPickedPhotos,
  createRatingApi,
  openRatingForm,
  pickPhotos,
  RATING_PATH,
  renderRatingForm,
} from "testing/ratingActions"
import { buildPhoto } from "testing/ratingRecords"
import { ids } from "testing/records"
import { renderApp } from "testing/renderApp"

it("starts without answers and counts the missing ones", async () => {
  await renderRatingForm()
  expect(screen.getByText("Faltam 6 respostas")).toBeDisabled()

  await pressControl("radio", "Higiene: Não conforme")

  expect(screen.getByText("Faltam 5 respostas")).toBeDisabled()
})

it("sends the answers, comments, photos and note", async () => {
  const { api, services } = await renderRatingForm()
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

it("keeps the form when the rating gets no response", async () => {
  const { api } = await renderRatingForm()
  api.onPost(RATING_PATH).timeout()
  await answerAllCriteria()

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/Não foi possível confirmar/)).toBeOnTheScreen()
  expect(screen.getByText(/6 de 6 respondidos/)).toBeOnTheScreen()
})

it("closes the form when an earlier attempt had succeeded", async () => {
  const { api } = await renderRatingForm()
  api
    .onPost(RATING_PATH)
    .reply(409, { code: "order_already_rated", message: "", details: {} })
  await answerAllCriteria()

  await pressButton("Enviar avaliação")

  expect(screen.getByText(/já tinha sido avaliado/)).toBeOnTheScreen()
  expect(screen.queryByText("Avaliar refeição")).toBeNull()
})

it("opens the form of a listed order without a connection", async () => {
  const api = createRatingApi()
  api.onGet(`/orders/${ids.order}`).networkError()
  await renderApp({ role: "supervisor", api })

  await openRatingForm()

  expect(screen.getByText("Faltam 6 respostas")).toBeOnTheScreen()
})

it("makes no request while the device has no network", async () => {
  const { api, services } = await renderRatingForm()
  await answerAllCriteria()
  act(() => services.network.emitReport({ hasNetwork: false }))

  await pressButton("Enviar avaliação")

  expect(screen.getByRole("alert")).toHaveTextContent(/^Sem conexão/)
  expect(listRequestBodies(api, RATING_PATH)).toEqual([])
})
