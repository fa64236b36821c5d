import type { Role } from "../access/roles"

/** In a form, `role` and `frontIds` are null until they are chosen. */
export type AccessChoice = {
  role: Role | null
  frontIds: string[] | null
  supplierId: string | null
}

/** Clears the fronts and the supplier that were chosen for another role. */
export function clearUnusedScope<Access extends AccessChoice>(
  access: Access
): Access {
  return {
    ...access,
    frontIds: access.role === "admin" ? [] : access.frontIds,
    supplierId: access.role === "restaurant" ? access.supplierId : null,
  }
}
