import { type Role, ROLES } from "./roles"

const COMPANY_ROLES: Role[] = ["supervisor", "admin", "management", "spectator"]

const rolesByPermission = {
  /** Orders, their ratings and the supplier statement. */
  readOrders: [...ROLES],
  /** Fronts, teams and suppliers. */
  readOrganization: COMPANY_ROLES,
  readEmployees: ["supervisor", "admin"],
  readSettings: ["supervisor", "admin"],
  readReports: COMPANY_ROLES,
  readDashboard: ["admin", "management", "spectator"],
  submitOrders: ["supervisor"],
  rateOrders: ["supervisor"],
  /** Changes to the company's records; its memberships and its audit log. */
  manageCompany: ["admin"],
} satisfies Record<string, Role[]>

export type Permission = keyof typeof rolesByPermission

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: Role[] = rolesByPermission[permission]
  return allowedRoles.includes(role)
}
