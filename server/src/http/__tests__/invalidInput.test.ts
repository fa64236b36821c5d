import { beforeAll, describe, expect, it } from "vitest"

import { createSession } from "../../auth/sessions"
import { createTestCompany, type TestCompany } from "../../testing/fixtures"
import {
  createFrontRecords,
  createPopulatedFront,
} from "../../testing/routes/frontRecords"
import {
  generateInvalidValues,
  listValuePaths,
  replaceValue,
} from "../../testing/routes/invalidValues"
import {
  buildValidRequest,
  type RouteCase,
  type RouteRequest,
  sendRouteRequest,
} from "../../testing/routes/RouteCase"
import {
  getRouteCase,
  routeCases,
  routeNames,
} from "../../testing/routes/routeCases"
import { clock, db, server } from "../../testing/testServer"

type Mutation = (request: RouteRequest) => RouteRequest
type OpenApiOperation = { parameters?: { name: string; in: string }[] }

const MALFORMED_BODIES = [
  ["application/json", ""],
  ["application/json", '{"name":'],
  ["application/json", '{"__proto__":{"active":1e999}}'],
  ["application/json", "[".repeat(50_000) + "]".repeat(50_000)],
  ["application/json", Buffer.from([0x22, 0xff, 0xfe, 0x22])],
  ["text/plain", "name"],
  ["application/x-www-form-urlencoded", "name=a"],
  ["multipart/form-data", "name"],
  ["multipart/form-data; boundary=a", "--a\r\nname"],
  [";", "{}"],
] as const

let company: TestCompany
let openApiPaths: Record<string, Record<string, OpenApiOperation>>
let requestCount = 0

/** The paths of the values in `request`, and of the route's other filters. */
function listInputPaths({ route }: RouteCase, { id, body }: RouteRequest) {
  const [method = "", path = ""] = route
    .toLowerCase()
    .replace(":id", "{id}")
    .split(" ")
  const queryPaths = (openApiPaths[`/api${path}`]?.[method]?.parameters ?? [])
    .filter((parameter) => parameter.in === "query")
    .map((parameter) => ["query", parameter.name])
  return [
    ...queryPaths,
    ...listValuePaths({ ...(id && { id }), ...(body && { body }) }),
  ]
}

function replaceInput(path: string[], value: unknown): Mutation {
  return (request) => replaceValue({ query: {}, ...request }, path, value)
}

async function buildRequest(routeCase: RouteCase) {
  return buildValidRequest(routeCase, await createFrontRecords(company))
}

/** Applies each mutation to a valid request. Returns those that cause a 5xx. */
async function findServerErrors(routeCase: RouteCase, mutations: Mutation[]) {
  const { userId } = company[routeCase.roles[0]]
  const token = await createSession(db, userId, clock.now())
  const failedRequests: RouteRequest[] = []
  let validRequest = await buildRequest(routeCase)

  for (const mutate of mutations) {
    // A new address for each request stays below the sign-in rate limit.
    requestCount += 1
    const remoteAddress = `10.0.${requestCount >> 8}.${requestCount % 256}`
    const request = { ...mutate(validRequest), remoteAddress }
    const { statusCode } = await sendRouteRequest(routeCase, request, { token })
    if (statusCode >= 500) {
      failedRequests.push(request)
    }
    // After an accepted write, the same request would stop at a conflict.
    if (statusCode < 300 && !routeCase.route.startsWith("GET")) {
      validRequest = await buildRequest(routeCase)
    }
  }
  return failedRequests
}

beforeAll(async () => {
  clock.setLocalTime("2027-01-08 05:30")
  openApiPaths = (await server.inject("/api/openapi.json")).json().paths
  company = await createTestCompany()
  await createPopulatedFront(company)
  await createPopulatedFront(company)
})

describe.each(routeNames)("%s", (route) => {
  const routeCase = getRouteCase(route)

  it("returns no 500 for an invalid value in any input", async () => {
    const paths = listInputPaths(routeCase, await buildRequest(routeCase))
    const mutations = [
      replaceInput(["query", "unknown"], "\0"),
      ...paths.flatMap((path, seed) =>
        generateInvalidValues(seed).map((value) => replaceInput(path, value))
      ),
    ]

    expect(await findServerErrors(routeCase, mutations)).toEqual([])
  })

  if (!routeCase.route.startsWith("GET")) {
    it("returns no 500 for a malformed body or a wrong content type", async () => {
      const mutations = MALFORMED_BODIES.map(
        ([contentType, body]): Mutation =>
          (request) => ({
            ...request,
            body,
            headers: { "content-type": contentType },
          })
      )

      expect(await findServerErrors(routeCase, mutations)).toEqual([])
    })
  }
})

it("returns no 500 for a forged cursor in any list", async () => {
  const pagedCases = routeCases.filter((routeCase) =>
    listInputPaths(routeCase, {}).some(([, name]) => name === "cursor")
  )
  expect(pagedCases).not.toEqual([])

  for (const routeCase of pagedCases) {
    const request = replaceInput(
      ["query", "limit"],
      1
    )(await buildRequest(routeCase))
    const firstPage = await sendRouteRequest(routeCase, request, company.admin)
    const sortKey = JSON.parse(
      Buffer.from(firstPage.json().nextCursor, "base64url").toString()
    )
    const mutations = listValuePaths(sortKey)
      .flatMap((path, seed) =>
        generateInvalidValues(seed).map((value) =>
          replaceValue(sortKey, path, value)
        )
      )
      .map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"))
      .map((cursor) => replaceInput(["query", "cursor"], cursor))

    expect
      .soft(await findServerErrors(routeCase, mutations), routeCase.route)
      .toEqual([])
  }
})
