import type { Employee } from "@matula/domain/employees/schemas"

import type { TestCompany } from "../../testing/fixtures"
import { insertTeam } from "../../testing/insertRecords"
import { db } from "../../testing/testServer"

export function createTeam(company: TestCompany, name: string, active = true) {
  return insertTeam(db, {
    companyId: company.id,
    frontId: company.front.id,
    name,
    active,
  })
}

export async function listEmployees(
  company: TestCompany,
  filters = ""
): Promise<Employee[]> {
  return (await company.admin.get(`/employees?${filters}`)).json().items
}
