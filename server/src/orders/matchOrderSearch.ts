import type { SessionMembership } from "@matula/domain/auth/schemas"
import {
  type OrderSearch,
  parseOrderSearch,
} from "@matula/domain/orders/parseOrderSearch"
import type { OrderQuery } from "@matula/domain/orders/schemas"
import { type RawBuilder, sql } from "kysely"

import {
  type Condition,
  matchAny,
  matchSearchText,
} from "../database/conditions"
import type { Database } from "../database/createDatabase"
import { matchOrdersOfEmployees } from "./matchOrdersOfEmployees"

/** Planning a longer list of ids takes more time than it saves. */
const MAX_LISTED_EMPLOYEES = 500

/** A whole registration is compared without separators and leading zeros. */
function matchNames(
  table: "employees" | "formerNames",
  companyIds: string[],
  { registration, text }: OrderSearch
): Condition {
  const nameCondition = registration
    ? sql`ltrim(translate(lower(registration), '.- ', ''), '0')
        = ltrim(translate(${registration}, '.- ', ''), '0')`
    : matchSearchText(`${table}.searchKey`, text)
  return sql`${matchAny(`${table}.companyId`, companyIds)} AND ${nameCondition}`
}

function selectEmployeeIds(
  companyIds: string[],
  search: OrderSearch
): RawBuilder<{ id: string }> {
  return sql`
    SELECT id FROM employees WHERE ${matchNames("employees", companyIds, search)}
    UNION ALL
    SELECT employee_id FROM former_names WHERE ${matchNames("formerNames", companyIds, search)}
  `
}

/**
 * Matches orders by number, or by an employee's current or former name or
 * registration. Employees are looked up first: with their ids known,
 * PostgreSQL picks the right index for both a rare name and a common one.
 */
export async function matchOrderSearch(
  db: Database,
  memberships: SessionMembership[],
  query: OrderQuery
): Promise<Condition> {
  if (!query.searchText) {
    return sql`TRUE`
  }
  const search = parseOrderSearch(query.searchText)
  const companyIds = memberships.map((membership) => membership.companyId)
  const employeeQuery = selectEmployeeIds(companyIds, search)
  const { rows: employees } = await sql<{ id: string }>`
    ${employeeQuery} LIMIT ${MAX_LISTED_EMPLOYEES + 1}
  `.execute(db)
  const employeeIds = employees.map((employee) => employee.id)

  if (search.orderNumber !== undefined) {
    return sql`orders.id IN (
      SELECT order_id FROM order_people WHERE employee_id = ANY(${employeeIds})
      UNION ALL
      SELECT id FROM orders
      WHERE company_id = ANY(${companyIds}) AND order_number = ${search.orderNumber}
    )`
  }
  if (employeeIds.length > MAX_LISTED_EMPLOYEES) {
    return sql`orders.id IN (
      SELECT order_id FROM order_people WHERE employee_id IN (${employeeQuery})
    )`
  }
  return matchOrdersOfEmployees(db, employeeIds, query)
}
