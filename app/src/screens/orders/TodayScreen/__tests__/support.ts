import type { Roster } from "@matula/domain/rosters/schemas"
import { screen } from "@testing-library/react-native"
import { createFakeApi } from "testing/createFakeApi"
import { ids, people } from "testing/records"

export const ROSTER_PATH = `/teams/${ids.team}/roster`

/** `employeeIds` are in today's field order 1041, of the team Plantio 2. */
export function createApiWithReservation(employeeIds = [people.jose.id]) {
  const api = createFakeApi()
  const reservation = {
    orderNumber: 1041,
    teamName: "Plantio 2",
    type: "field",
    meals: ["coffee", "lunch"],
    employeeIds,
  }
  api.onGet("/reservations").reply(200, { reservations: [reservation] })
  return api
}

export function buildLastOrder(
  overrides: Partial<Roster["lastOrders"][number]>
) {
  return {
    type: "field" as const,
    serviceDate: "2027-01-07",
    supplierId: ids.supplier,
    employeeIds: [people.adriana.id],
    ...overrides,
  }
}

export function findPerson(name: RegExp) {
  return screen.findByRole("checkbox", { name })
}
