import type { Caller } from "./callers"
import type { RouteCase } from "./RouteCase"

function hasRole({ roles }: RouteCase, { role }: Caller) {
  return role !== undefined && roles.includes(role)
}

function hasRoleInAnyCompany({ roles }: RouteCase, caller: Caller) {
  return roles.some((role) => role === caller.role || role === caller.otherRole)
}

/** Whether `caller` may reach a new front's records through `routeCase`. */
export function isPermitted(routeCase: RouteCase, caller: Caller) {
  switch (routeCase.access) {
    case "public":
      return true
    case "session":
      return hasRoleInAnyCompany(routeCase, caller)
    case "company":
      return hasRole(routeCase, caller)
    case "list":
    case "record":
      return hasRole(routeCase, caller) && caller.coversNewFronts
    case "ownRecord":
      return caller.name === "supervisor"
  }
}

/** The acceptable status codes for a caller who is not permitted. */
export function listRefusalStatuses(routeCase: RouteCase, caller: Caller) {
  const hasAllowedRole = hasRoleInAnyCompany(routeCase, caller)
  if (routeCase.access === "list") {
    return hasAllowedRole ? [200] : [403]
  }
  if (routeCase.access === "session" || routeCase.access === "company") {
    return [403]
  }
  if (caller.coversNewFronts && !hasAllowedRole) {
    return [403]
  }
  if (!caller.coversNewFronts && hasAllowedRole) {
    return [404]
  }
  // The role is wrong, and the record is outside the scope of any right role.
  return [403, 404]
}
