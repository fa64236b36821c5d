import diagnostics from "node:diagnostics_channel"

import type { FastifyInstance } from "fastify"
import { sql } from "kysely"
import { beforeAll, describe, expect, it } from "vitest"

import { createSession } from "../../auth/sessions"
import { buildServer } from "../../buildServer"
import {
  createTestCompany,
  deactivateCompany,
  type TestCompany,
} from "../../testing/fixtures"
import {
  type Caller,
  createCallers,
  mapCallers,
} from "../../testing/routes/callers"
import {
  isPermitted,
  listRefusalStatuses,
} from "../../testing/routes/expectedAccess"
import { createFrontRecords } from "../../testing/routes/frontRecords"
import {
  buildValidRequest,
  getCaseTitle,
  sendRouteRequest,
} from "../../testing/routes/RouteCase"
import { routeCases, routeNames } from "../../testing/routes/routeCases"
import { clock, context, db } from "../../testing/testServer"

let company: TestCompany
let callers: Caller[]

async function listRegisteredRoutes() {
  const routes: string[] = []
  function recordRoutes(message: unknown) {
    const { fastify } = message as { fastify: FastifyInstance }
    fastify.addHook("onRoute", ({ method, routePath }) => {
      routes.push(`${method} ${routePath}`)
    })
  }
  diagnostics.subscribe("fastify.initialization", recordRoutes)
  await buildServer(context)
  diagnostics.unsubscribe("fastify.initialization", recordRoutes)
  return routes.filter((route) => !route.startsWith("HEAD"))
}

async function hashTables() {
  const { rows } = await sql`
    SELECT tablename,
      md5(query_to_xml(format('TABLE %I', tablename), true, false, '')::text)
    FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename
  `.execute(db)
  return rows
}

beforeAll(async () => {
  clock.setLocalTime("2027-01-08 05:30")
  ;({ company, callers } = await createCallers())
})

it("has a case for every registered route", async () => {
  expect(new Set(routeNames)).toEqual(new Set(await listRegisteredRoutes()))
})

describe.each(
  routeCases.map((routeCase) => [getCaseTitle(routeCase), routeCase])
)("%s", (_title, routeCase) => {
  const isPublic = routeCase.access === "public"

  async function buildRequest(requestCompany = company) {
    return buildValidRequest(
      routeCase,
      await createFrontRecords(requestCompany)
    )
  }

  it("accepts each permitted caller", async () => {
    const permittedCallers = callers.filter((caller) =>
      isPermitted(routeCase, caller)
    )
    const readRequest = routeCase.route.startsWith("GET")
      ? await buildRequest()
      : null

    const statuses = await mapCallers(permittedCallers, async ({ userId }) => {
      // A write uses up its record, and sign-out uses up its session.
      const request = readRequest ?? (await buildRequest())
      const token = await createSession(db, userId, clock.now())
      return (await sendRouteRequest(routeCase, request, { token })).statusCode
    })

    expect(statuses).toEqual(
      await mapCallers(permittedCallers, () => routeCase.successStatus)
    )
  })

  it(`${isPublic ? "accepts" : "refuses"} a request without a token`, async () => {
    const response = await sendRouteRequest(routeCase, await buildRequest(), {})

    expect(response.statusCode).toBe(isPublic ? routeCase.successStatus : 401)
  })

  if (isPublic || routeCase.route.endsWith("/auth/session")) {
    return
  }

  it("refuses every other caller and changes no row", async () => {
    const refusedCallers = callers.filter(
      (caller) => !isPermitted(routeCase, caller)
    )
    const request = await buildRequest()
    const initialHashes = await hashTables()

    const statuses = await mapCallers(
      refusedCallers,
      async (caller) =>
        (await sendRouteRequest(routeCase, request, caller)).statusCode
    )

    expect(statuses).toEqual(
      await mapCallers(refusedCallers, (caller) =>
        expect.toBeOneOf(listRefusalStatuses(routeCase, caller))
      )
    )
    expect(await hashTables()).toEqual(initialHashes)
  })

  it("refuses the next request after the company is deactivated", async () => {
    const inactiveCompany = await createTestCompany()
    const request = await buildRequest(inactiveCompany)

    await deactivateCompany(inactiveCompany)

    for (const role of routeCase.roles) {
      const response = await sendRouteRequest(
        routeCase,
        request,
        inactiveCompany[role]
      )
      expect(response.statusCode, role).toBe(403)
    }
  })
})
