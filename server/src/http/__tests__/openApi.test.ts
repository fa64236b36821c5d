import { describe, expect, it } from "vitest"

import { getRouteCase, routeNames } from "../../testing/routes/routeCases"
import { server } from "../../testing/testServer"

async function getOperation(route: string) {
  const [method = "", path = ""] = route.replace(":id", "{id}").split(" ")
  const { paths } = (await server.inject("/api/openapi.json")).json()
  return paths[`/api${path}`][method.toLowerCase()]
}

const UNPUBLISHED_ROUTES = ["GET /events", "GET /openapi.json"]

const publishedRoutes = routeNames.filter(
  (route) => !UNPUBLISHED_ROUTES.includes(route)
)

describe.each(publishedRoutes)("%s", (route) => {
  const { access, successStatus } = getRouteCase(route)

  it("publishes its success status and its errors", async () => {
    const { responses } = await getOperation(route)

    expect(Object.keys(responses)).toEqual(
      expect.arrayContaining([String(successStatus), "default"])
    )
  })

  it("publishes whether it needs a session", async () => {
    const { security } = await getOperation(route)

    expect(security).toEqual(access === "public" ? [] : [{ session: [] }])
  })
})

it("publishes no body for a 204", async () => {
  const { responses } = await getOperation("DELETE /auth/session")

  expect(responses[204]).toEqual({ description: "No content" })
})

it.each([
  ["GET /media/:id", ["image/jpeg"]],
  ["GET /orders/:id/packing-list", ["application/pdf"]],
  ["GET /reports/export", ["text/csv; charset=utf-8", "application/pdf"]],
])("publishes the content types of %s", async (route, expectedTypes) => {
  const { responses } = await getOperation(route)

  expect(Object.keys(responses[200].content)).toEqual(expectedTypes)
})
