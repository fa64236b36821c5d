import axios from "axios"
import MockAdapter from "axios-mock-adapter"

import { buildComplianceReport } from "./ratingRecords"
import { buildPage, buildRoster, buildTeam } from "./records"

/**
 * Answers the app's requests. Registering a route again replaces its response.
 * An unregistered route is answered with an empty 404.
 */
export function createFakeApi() {
  const api = new MockAdapter(axios)
  api.onGet("/teams").reply(200, buildPage([buildTeam()]))
  api.onGet(`/teams/${buildTeam().id}/roster`).reply(200, buildRoster())
  api.onGet("/reservations").reply(200, { reservations: [] })
  api.onGet("/ratings/compliance").reply(200, buildComplianceReport(0))
  for (const path of [
    "/orders",
    "/ratings",
    "/fronts",
    "/suppliers",
    "/employees",
  ]) {
    api.onGet(path).reply(200, buildPage([]))
  }
  return api
}

/** The parsed JSON bodies that the app has sent to `url`, in order. */
export function listRequestBodies(api: MockAdapter, url: string) {
  return api.history
    .filter((request) => request.url === url && request.data)
    .map((request) => JSON.parse(request.data))
}

/** The query parameters of the app's last request to `url`. */
export function getLastParams(api: MockAdapter, url: string) {
  return api.history.findLast((request) => request.url === url)?.params
}
