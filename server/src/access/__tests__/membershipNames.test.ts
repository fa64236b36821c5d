// An account's own name came from the first company that added it. Any company
// shows only the name on its own membership.
import { beforeEach, expect, it } from "vitest"

import { buildRows, postImport } from "../../imports/__tests__/support"
import {
  createTestCompany,
  createTestOrder,
  createTestUser,
  type TestCompany,
} from "../../testing/fixtures"
import { readAuditLog } from "../../testing/readAuditLog"
import { readPdfPages } from "../../testing/readPdfPages"
import { db } from "../../testing/testServer"

let company: TestCompany

beforeEach(async () => {
  company = await createTestCompany()
  const { id: companyId } = await createTestCompany("Construtora Ipê")
  const name = "Apelido na Ipê"
  for (const { email, userId } of [company.admin, company.supervisor]) {
    await createTestUser({ companyId, role: "spectator", email, name })
    await db
      .updateTable("users")
      .set({ name })
      .where("id", "=", userId)
      .execute()
  }
})

it("names the user of each status event", async () => {
  const order = await createTestOrder(company, { status: "cancelled" })

  expect(order.statusEvents).toMatchObject([
    { userName: "Marcos Teixeira" },
    { userName: "Marcos Teixeira" },
  ])
})

it("names a team's supervisor", async () => {
  const response = await company.management.get("/teams")

  expect(response.json().items).toMatchObject([
    { supervisorName: "Marcos Teixeira" },
  ])
})

it("names the user of an audit entry", async () => {
  await company.admin.patch(`/teams/${company.team.id}`, { name: "Viveiro" })

  expect(await readAuditLog(company.id)).toMatchObject([
    { userName: "Paula Azevedo" },
  ])
})

it("names the user of an import", async () => {
  const response = await postImport(company, buildRows(1))

  expect(response.json().userName).toBe("Paula Azevedo")
})

it("names the issuer of a packing list", async () => {
  const { id } = await createTestOrder(company)

  const response = await company.admin.get(`/orders/${id}/packing-list`)

  const [text] = await readPdfPages(response.rawPayload)
  expect(text).toContain("Emitido por Paula Azevedo")
})
