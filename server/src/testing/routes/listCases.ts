import { ROLES } from "@matula/domain/access/roles"

import {
  type RoleList,
  ROLES_EXCEPT_RESTAURANT,
  type RouteCase,
  SAMPLE_PERIOD,
} from "./RouteCase"

function defineList(
  path: string,
  roles: RoleList,
  query: Record<string, string> = {}
): RouteCase {
  return {
    route: `GET ${path}`,
    access: "list",
    roles,
    successStatus: 200,
    buildRequest: () => ({ query: { limit: "200", ...query } }),
  }
}

function defineExport(format: string, groupBy: string): RouteCase {
  const query = { ...SAMPLE_PERIOD, format, groupBy }
  return {
    ...defineList("/reports/export", ROLES_EXCEPT_RESTAURANT, query),
    variant: `${format} by ${groupBy}`,
  }
}

export const listCases: RouteCase[] = [
  defineList("/fronts", ROLES_EXCEPT_RESTAURANT),
  defineList("/teams", ROLES_EXCEPT_RESTAURANT),
  defineList("/suppliers", ROLES_EXCEPT_RESTAURANT),
  defineList("/employees", ["supervisor", "admin"]),
  defineList("/memberships", ["admin"]),
  defineList("/audit-entries", ["admin"]),
  defineList("/import-jobs", ["admin"]),
  defineList("/reservations", ["supervisor"], { serviceDate: "2027-01-08" }),
  defineList("/orders", ROLES),
  defineList("/ratings", ROLES),
  defineList("/ratings/compliance", ROLES),
  defineList("/dashboard", ["admin", "management", "spectator"]),
  defineList("/reports", ROLES_EXCEPT_RESTAURANT, SAMPLE_PERIOD),
  defineList("/reports/employees", ROLES_EXCEPT_RESTAURANT, SAMPLE_PERIOD),
  defineList("/supplier-statements", ROLES, SAMPLE_PERIOD),
  defineExport("csv", "day"),
  defineExport("csv", "order"),
  defineExport("csv", "front"),
  defineExport("csv", "employee"),
  defineExport("csv", "supplier"),
  defineExport("pdf", "day"),
]
