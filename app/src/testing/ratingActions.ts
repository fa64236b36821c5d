import { criterionLabels } from "@matula/domain/ratings/criteria"
import type { PickedPhoto } from "platform/Photos"

import { pressButton, pressControl } from "./actions"
import { createFakeApi } from "./createFakeApi"
import { buildPickedPhoto } from "./createFakePhotos"
import type { FakeServices } from "./createFakeServices"
import { buildPhoto, buildRating } from "./ratingRecords"
import { buildOrder, buildPage, ids } from "./records"
import { renderApp } from "./renderApp"

export const RATING_PATH = `/orders/${ids.order}/rating`

/** Order 1042 awaits its rating. Upload number `n` returns `buildPhoto(n)`. */
export function createRatingApi() {
  const api = createFakeApi()
  const order = buildOrder({ status: "picked_up" })
  let uploadCount = 0
  api.onGet("/orders").reply(({ params }) => {
    const isUnratedList = params.hasRating === false && params.startDate
    return [200, buildPage(isUnratedList && !order.hasRating ? [order] : [])]
  })
  api.onGet(`/orders/${order.id}`).reply(() => [200, order])
  api.onPost("/media").reply(() => [201, buildPhoto((uploadCount += 1))])
  api.onDelete(/^\/media\//).reply(204)
  api.onPost(RATING_PATH).reply(() => {
    order.hasRating = true
    return [201, buildRating()]
  })
  api.onGet(RATING_PATH).reply(200, buildRating())
  return api
}

export async function openRatingForm() {
  await pressControl("tab", /Avaliações/)
  await pressButton(/nº 1042/)
}

export async function answerAllCriteria() {
  for (const label of Object.values(criterionLabels)) {
    await pressControl("radio", `${label}: Conforme`)
  }
}

export async function renderRatingForm(services?: FakeServices) {
  const app = await renderApp({
    role: "supervisor",
    api: createRatingApi(),
    services,
  })
  await openRatingForm()
  return app
}

export async function pickPhotos(
  services: FakeServices,
  photos: PickedPhoto[]
) {
  jest.mocked(services.photos.pickFromGallery).mockResolvedValueOnce(photos)
  await pressButton("Galeria")
}

/** The files are named 1.jpg, 2.jpg and so on. */
export function buildPickedPhotos(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildPickedPhoto(`${index + 1}.jpg`)
  )
}
