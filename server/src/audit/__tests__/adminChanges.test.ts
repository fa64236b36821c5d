import type { AuditEntry } from "@matula/domain/audit/schemas"
import { describe, expect, it } from "vitest"

import { dumpRows } from "../../testing/dumpRows"
import { failInserts } from "../../testing/failInserts"
import { adminChanges, createScenario } from "./adminChanges"

function formatLines({ kind, action, subjectName, changes }: AuditEntry) {
  return changes.map(
    ({ label, oldValue, newValue }) =>
      `${kind} ${action} | ${subjectName} | ${label}: ${oldValue} → ${newValue}`
  )
}

describe.each(adminChanges)("$name", ({ send, expectedLine }) => {
  it("is in the audit log, with its user, time and values", async () => {
    const scenario = await createScenario()

    await send(scenario)

    const { items } = (await scenario.admin.get("/audit-entries")).json()
    expect(items.flatMap(formatLines)).toContain(expectedLine)
    expect(items[0]).toMatchObject({
      userName: "Paula Azevedo",
      at: "2027-01-08T08:30:00.000Z",
    })
  })

  it("is rolled back when its audit entry cannot be written", async () => {
    const scenario = await createScenario()
    const rowsBefore = await dumpRows()
    await failInserts("auditEntries")

    const response = await send(scenario)

    expect(response.statusCode).toBe(500)
    expect(await dumpRows()).toEqual(rowsBefore)
  })

  it("alters no past order", async () => {
    const scenario = await createScenario()
    const { admin, order } = scenario

    const response = await send(scenario)

    expect(response.statusCode).toBeLessThan(300)
    expect((await admin.get(`/orders/${order.id}`)).json()).toEqual(order)
  })
})

// An order refers to these records by id, as the filters and reports do.
it("shows the new names of a past order's front, team and supplier", async () => {
  const { admin, order, front, team, supplierPath } = await createScenario()

  await admin.patch(`/fronts/${front.id}`, { name: "Sede" })
  await admin.patch(`/teams/${team.id}`, { name: "Poda" })
  await admin.patch(supplierPath, { name: "Fogão" })

  expect((await admin.get(`/orders/${order.id}`)).json()).toMatchObject({
    frontName: "Sede",
    teamName: "Poda",
    supplierName: "Fogão",
  })
})
