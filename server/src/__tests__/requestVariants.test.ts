// Other spellings of a valid request, as HTTP clients and integrations send it.
import { beforeEach, expect, it } from "vitest"

import {
  createTestCompany,
  createTestOrder,
  type TestCompany,
} from "../testing/fixtures"
import { server } from "../testing/testServer"

const EXPORT_PATH =
  "/reports/export?format=csv&startDate=2027-01-08&endDate=2027-01-08"

let company: TestCompany

beforeEach(async () => {
  company = await createTestCompany()
})

it("accepts a DELETE with a JSON content type and no body", async () => {
  const response = await server.inject({
    method: "DELETE",
    url: "/api/auth/session",
    headers: {
      authorization: `Bearer ${company.admin.token}`,
      "content-type": "application/json",
    },
  })

  expect(response.statusCode).toBe(204)
})

it.each([
  ["/employees?limit=&cursor=&active=&teamId=", "/employees"],
  ["/employees?active=true&active=false", "/employees"],
  ["/employees?active=false&active=false", "/employees?active=false"],
  ["/orders?startDate=&endDate=&status=&status=", "/orders"],
  [`${EXPORT_PATH}&groupBy=`, EXPORT_PATH],
])("answers %s as %s", async (path, equivalentPath) => {
  const { body } = await company.admin.get(equivalentPath)

  expect(await company.admin.get(path)).toMatchObject({ statusCode: 200, body })
})

it("accepts an id in upper case", async () => {
  const supplierId = company.supplier.id.toUpperCase()

  const order = await createTestOrder(company, { supplierId })

  expect(order.supplierId).toBe(company.supplier.id)
})

it("stores a repeated front id once", async () => {
  const { admin, spectator, front } = company

  const response = await admin.patch(`/memberships/${spectator.membershipId}`, {
    frontIds: [front.id, front.id],
  })

  expect(response.json().frontIds).toEqual([front.id])
})

it("stores a numeric registration as text", async () => {
  const response = await company.admin.post("/employees", {
    companyId: company.id,
    teamId: company.team.id,
    fullName: "Ana",
    registration: 4711,
  })

  expect(response.json().registration).toBe("4711")
})

it.each([
  [{ registration: 4711 }, { createdCount: 1, errors: [] }],
  [{ registration: undefined }, { errors: [{ code: "blank_registration" }] }],
  [{ fullName: null }, { errors: [{ code: "blank_name" }] }],
])("imports a row that has %o as %j", async (cells, expectedResult) => {
  const row = { registration: "1", fullName: "Ana", teamName: "Plantio 1" }

  const response = await company.admin.post("/employees/import", {
    companyId: company.id,
    fileName: "equipe.xlsx",
    rows: [{ rowNumber: 2, ...row, ...cells }],
    dryRun: null,
  })

  expect(response.json()).toMatchObject(expectedResult)
})
