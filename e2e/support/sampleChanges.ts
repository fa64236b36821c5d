import type { OrderStatus } from "@matula/domain/orders/enums"
import type { Order } from "@matula/domain/orders/schemas"
import { expect } from "@playwright/test"

import { authenticateToken } from "../../server/src/auth/sessions"
import { changeOrderStatus } from "../../server/src/orders/changeOrderStatus"
import { insertTeam } from "../../server/src/testing/insertRecords"
import type { SampleCompany } from "../../server/src/testing/insertSampleCompany"
import { callApi } from "./api"
import type { Backend } from "./startBackend"

export async function changeStatusAt(
  { db }: Backend,
  { token }: { token: string },
  order: Order,
  toStatus: OrderStatus,
  time: string
) {
  const at = new Date(`${order.serviceDate}T${time}-03:00`)
  const scope = await authenticateToken(db, token, at)
  const change = { expectedStatus: order.status, toStatus, reason: null }
  return changeOrderStatus(db, scope, order.id, change, { now: () => at })
}

export function addTeam({ db }: Backend, company: SampleCompany) {
  return insertTeam(db, {
    companyId: company.id,
    frontId: company.front.id,
    name: "Colheita",
  })
}

export function updateJoao(
  backend: Backend,
  company: SampleCompany,
  update: object
) {
  const path = `/employees/${company.employeeIds[5]}`
  return callApi(backend, company.admin, "PATCH", path, update)
}

export async function raiseLunchPriceAndIce(
  backend: Backend,
  { id, admin }: SampleCompany
) {
  const path = `/settings?companyId=${id}`
  const settings = await (await callApi(backend, admin, "GET", path)).json()
  const response = await callApi(backend, admin, "PUT", path, {
    ...settings,
    pricesCents: { ...settings.pricesCents, lunch: 2450 },
    iceLitersPerPerson: 3,
  })
  expect(response.status).toBe(200)
}
