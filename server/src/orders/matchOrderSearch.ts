import type { SessionMembership } from "@matula/domain/auth/schemas"
import { sql } from "kysely"

import {
  type Condition,
  matchAny,
  matchSearchText,
} from "../database/conditions"
import type { Database } from "../database/createDatabase"
import { matchOrdersOfEmployees } from "./matchOrderFilters"

// "nº 1042", "n. 1042", "pedido 1042" or "#1042".
const LABELED_NUMBER_PATTERN =
  /^(?:pedido|pedido n[º°o.]*|n[º°o.]*|#) ?(\d{1,9})$/i
const NUMBER_PATTERN = /^\d{1,9}$/

/**
 * Matches orders by number, or by an employee's name or registration. A bare
 * number is an order number or a whole registration, ignoring leading zeros.
 *
 * Employees are looked up first: with their ids known, PostgreSQL picks the
 * right index for both a rare name and a common one.
 */
export async function matchOrderSearch(
  db: Database,
  memberships: SessionMembership[],
  searchText: string | undefined
): Promise<Condition> {
  if (!searchText) {
    return sql`TRUE`
  }
  const labeledNumber = searchText.match(LABELED_NUMBER_PATTERN)?.[1]
  if (labeledNumber) {
    return sql`orders.order_number = ${Number(labeledNumber)}`
  }

  const isNumber = NUMBER_PATTERN.test(searchText)
  const companyIds = memberships.map((membership) => membership.companyId)
  const employees = await db
    .selectFrom("employees")
    .select("id")
    .where(matchAny("employees.companyId", companyIds))
    .where(
      isNumber
        ? sql<boolean>`ltrim(registration, '0') = ltrim(${searchText}, '0')`
        : matchSearchText("employees.searchKey", searchText)
    )
    .execute()
  const employeeIds = employees.map((employee) => employee.id)
  if (!isNumber || searchText.startsWith("0")) {
    return matchOrdersOfEmployees(employeeIds)
  }

  return sql`orders.id IN (
    SELECT order_id FROM order_people WHERE employee_id = ANY(${employeeIds})
    UNION ALL
    SELECT id FROM orders
    WHERE company_id = ANY(${companyIds}) AND order_number = ${Number(searchText)}
  )`
}
