import type { Rating } from "@matula/domain/ratings/schemas"
import { screen } from "@testing-library/react-native"
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from "react-native-reanimated"
import { pressButton, pressControl, pressHardwareBack } from "testing/actions"
import { createFakeApi } from "testing/createFakeApi"
import { RATING_PATH } from "testing/ratingActions"
import {
  buildComplianceReport,
  buildPhoto,
  buildRating,
} from "testing/ratingRecords"
import { buildOrder, buildOrderEvent, buildPage } from "testing/records"
import { renderApp } from "testing/renderApp"

// The photo viewer's library passes dependency arrays that only the web needs,
// which Reanimated reports in development builds.
configureReanimatedLogger({ level: ReanimatedLogLevel.error })

function renderRestaurant(ratings: Rating[]) {
  const api = createFakeApi()
  api
    .onGet("/ratings")
    .reply(({ params }) => [
      200,
      buildPage(params.isCompliant === false ? [] : ratings),
    ])
  api.onGet(RATING_PATH).reply(200, ratings[0])
  return renderApp({ role: "restaurant", api })
}

function openFeedback() {
  return pressControl("tab", /Avaliações/)
}

it("notifies and shows a badge when a rating arrives on another tab", async () => {
  const ratings: Rating[] = []
  const { emitMessages, services } = await renderRestaurant(ratings)
  ratings.push(buildRating())

  await emitMessages(
    buildOrderEvent("rating.created", buildOrder({ status: "picked_up" }))
  )

  expect(
    await screen.findByRole("tab", { name: "Avaliações, 1 aguardando" })
  ).toBeOnTheScreen()
  expect(services.notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Pedido nº 1042 avaliado" })
  )
})

it("shows no badge for a seen rating after a restart", async () => {
  const { api, services, closeApp } = await renderRestaurant([buildRating()])
  await openFeedback()
  await closeApp()

  await renderApp({ api, services })

  expect(await screen.findByLabelText("Avaliações")).toBeOnTheScreen()
})

it("tags a rating as new only during the first visit", async () => {
  await renderRestaurant([buildRating()])
  await openFeedback()
  expect(screen.getByText("Nova")).toBeOnTheScreen()

  await pressControl("tab", "Fila")
  await openFeedback()

  expect(screen.queryByText("Nova")).toBeNull()
})

it("omits the criteria of a compliant rating without comments", async () => {
  const criteria = buildRating().criteria.map(({ code }) => ({
    code,
    compliant: true,
    comment: null,
  }))
  await renderRestaurant([buildRating({ criteria })])

  await openFeedback()

  const card = screen.getByLabelText("Avaliação do pedido nº 1042")
  expect(card).toHaveTextContent(/Tudo conforme/)
  expect(card).not.toHaveTextContent(/Higiene/)
})

it("lists the non-compliant criteria first", async () => {
  await renderRestaurant([buildRating()])

  await openFeedback()

  expect(
    screen.getByLabelText("Avaliação do pedido nº 1042")
  ).toHaveTextContent(
    /EmbalagemTampa aberta\.QuantidadeBem servido\.Temperatura, Higiene, Pontualidade e Cardápio combinado/
  )
})

it("requests only non-compliant ratings under that filter", async () => {
  await renderRestaurant([buildRating()])
  await openFeedback()

  await pressControl("radio", "Não conformes")

  expect(screen.getByText("Nenhuma não conformidade")).toBeOnTheScreen()
})

it("shows the compliance of the last 30 days", async () => {
  const { api } = await renderRestaurant([])
  api
    .onGet("/ratings/compliance")
    .reply(({ params }) =>
      params.startDate === "2026-12-10"
        ? [200, buildComplianceReport(8, { temperature: 6 })]
        : [404]
    )

  await openFeedback()

  expect(screen.getByText("8 avaliações")).toBeOnTheScreen()
  expect(screen.getByLabelText("Temperatura")).toHaveAccessibilityValue({
    now: 75,
  })
})

it("opens the pressed photo from an absolute URL", async () => {
  const photos = [buildPhoto(1), buildPhoto(2)]
  await renderRestaurant([buildRating({ photos })])
  await openFeedback()

  await pressButton("Abrir a foto 2")

  expect(await screen.findByText("2 de 2")).toBeOnTheScreen()
  expect(screen.getByLabelText("Foto 2")).toHaveProp("source", {
    uri: `https://matula.example${buildPhoto(2).url}`,
  })
})

it("closes the photo viewer on the back button", async () => {
  await renderRestaurant([buildRating({ photos: [buildPhoto(1)] })])
  await openFeedback()
  await pressButton("Abrir a foto 1")
  await screen.findByLabelText("Foto 1")

  await pressHardwareBack()

  expect(screen.queryByLabelText("Foto 1")).toBeNull()
})
