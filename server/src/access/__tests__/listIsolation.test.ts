import { randomUUID } from "node:crypto"

import { beforeAll, describe, expect, it } from "vitest"

import { createTestCompany, type TestCompany } from "../../testing/fixtures"
import {
  type Caller,
  createCallers,
  mapCallers,
} from "../../testing/routes/callers"
import { isPermitted } from "../../testing/routes/expectedAccess"
import {
  createPopulatedFront,
  type FrontRecords,
} from "../../testing/routes/frontRecords"
import { listCases } from "../../testing/routes/listCases"
import {
  buildValidRequest,
  getCaseTitle,
  sendRouteRequest,
} from "../../testing/routes/RouteCase"
import { clock } from "../../testing/testServer"

let company: TestCompany
let callers: Caller[]
let records: FrontRecords

beforeAll(async () => {
  clock.setLocalTime("2027-01-08 05:30")
  ;({ company, callers } = await createCallers())
  records = await createPopulatedFront(company)
})

it("refuses an administrator the employees of another company", async () => {
  const { admin } = await createTestCompany("Construtora Ipê")

  const response = await admin.get(`/employees?companyId=${company.id}`)

  expect(response.statusCode).toBe(403)
})

describe.each(
  listCases.map((routeCase) => [getCaseTitle(routeCase), routeCase])
)("%s", (_title, routeCase) => {
  async function readContent(caller: Caller, filters = {}) {
    const { query } = await buildValidRequest(routeCase, records)
    const request = { query: { ...query, ...filters } }
    return (await sendRouteRequest(routeCase, request, caller)).body
  }

  /** As a user with an allowed role in another front, and in another company. */
  function readOutOfScopeContents(filters = {}) {
    return mapCallers(
      callers.filter(
        ({ role, otherRole, coversNewFronts }) =>
          !coversNewFronts && (role ?? otherRole) === routeCase.roles[0]
      ),
      (caller) => readContent(caller, filters)
    )
  }

  it("reveals no name or figure of a front outside the caller's scope", async () => {
    const initialContents = await mapCallers(callers, readContent)

    await createPopulatedFront(company)

    const hasChanged = await mapCallers(
      callers,
      async (caller) =>
        (await readContent(caller)) !== initialContents[caller.name]
    )
    expect(hasChanged).toEqual(
      await mapCallers(callers, (caller) => isPermitted(routeCase, caller))
    )
  })

  it("returns only the caller's scope for empty filters", async () => {
    const filters = { companyId: "", frontId: "", teamId: "", supplierId: "" }

    expect(await readOutOfScopeContents(filters)).toEqual(
      await readOutOfScopeContents()
    )
  })

  it("treats a filter on another company's front as one on an unknown front", async () => {
    const { frontId, teamId } = records

    expect(await readOutOfScopeContents({ frontId, teamId })).toEqual(
      await readOutOfScopeContents({
        frontId: randomUUID(),
        teamId: randomUUID(),
      })
    )
  })

  // This route has no companyId filter.
  if (routeCase.route === "GET /reservations") {
    return
  }

  it("returns 403 for a filter on another company", async () => {
    const outsiders = callers.filter((caller) => caller.role === undefined)

    const contents = await mapCallers(outsiders, (caller) =>
      readContent(caller, { companyId: company.id })
    )

    expect(contents).toEqual(
      await mapCallers(outsiders, () =>
        expect.stringContaining('"code":"forbidden"')
      )
    )
  })
})
