import type { Front } from "@matula/domain/fronts/schemas"
import type { Membership } from "@matula/domain/memberships/schemas"
import type { Supplier } from "@matula/domain/suppliers/schemas"

import { pressControl } from "./actions"
import { createFakeApi } from "./createFakeApi"
import { buildId, buildPage, buildTeam, ids, settings } from "./records"
import { renderApp } from "./renderApp"

export const farmFront: Front = {
  id: ids.front,
  companyId: ids.company,
  name: "Fazenda Boa Vista",
  kind: "external",
  active: true,
}

export const officeFront: Front = {
  ...farmFront,
  id: buildId(201),
  name: "Sede",
  kind: "internal",
}

/** Serves only the farm front. */
export const farmSupplier: Supplier = {
  id: ids.supplier,
  companyId: ids.company,
  name: "Cantina do Cerrado",
  frontIds: [ids.front],
  phone: null,
  pricesCents: null,
  active: true,
}

export const farmSupervisor: Membership = {
  id: buildId(202),
  companyId: ids.company,
  userId: ids.otherUser,
  email: "rosana@araguaia.example",
  name: "Rosana Queiroz",
  role: "supervisor",
  frontIds: [ids.front],
  supplierId: null,
}

export const restaurantUser: Membership = {
  id: buildId(203),
  companyId: ids.company,
  userId: buildId(204),
  email: "lucia@cantina.example",
  name: "Lúcia Andrade",
  role: "restaurant",
  frontIds: [],
  supplierId: ids.supplier,
}

export const farmTeam = buildTeam({
  supervisorUserId: farmSupervisor.userId,
  supervisorName: farmSupervisor.name,
})

/** Signs in as an administrator and opens the Teams tab. */
export async function renderOrganizationTab({
  fronts = [farmFront],
  teams = [farmTeam],
  suppliers = [farmSupplier],
  memberships = [farmSupervisor, restaurantUser],
} = {}) {
  const api = createFakeApi()
  api.onGet("/fronts").reply(200, buildPage(fronts))
  api.onGet("/teams").reply(200, buildPage(teams))
  api.onGet("/suppliers").reply(200, buildPage(suppliers))
  api.onGet("/memberships").reply(200, buildPage(memberships))
  api.onGet("/settings").reply(200, settings)
  const app = await renderApp({ role: "admin", api })
  await pressControl("tab", "Equipes")
  return app
}
