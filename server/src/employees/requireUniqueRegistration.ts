import { toRegistrationKey } from "@matula/domain/employees/toRegistrationKey"

import type { Database } from "../database/createDatabase"
import { ApiError } from "../http/ApiError"

/**
 * Refuses a registration that another employee of the company has, in any
 * spelling. The caller holds `lockCompany`.
 */
export async function requireUniqueRegistration(
  transaction: Database,
  employee: { id?: string; companyId: string; registration: string }
): Promise<void> {
  const key = toRegistrationKey(employee.registration)
  const otherEmployees = await transaction
    .selectFrom("employees")
    .select(["registration", "fullName", "active"])
    .where("companyId", "=", employee.companyId)
    .where("id", "is distinct from", employee.id ?? null)
    .execute()
  const duplicate = otherEmployees.find(
    ({ registration }) => toRegistrationKey(registration) === key
  )
  if (duplicate) {
    throw new ApiError("duplicate_registration", duplicate)
  }
}
