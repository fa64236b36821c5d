import type { OrderQuery } from "@matula/domain/orders/schemas"
import { sql } from "kysely"

import { type Condition, matchAny } from "../database/conditions"
import type { Database } from "../database/createDatabase"

/** Sorting more matches is slower than checking the latest orders one by one. */
const MAX_PRESORTED_MATCHES = 10_000

/** Matches orders with any of `employeeIds`. An omitted filter matches all. */
export async function matchOrdersOfEmployees(
  db: Database,
  employeeIds: string[] | undefined,
  { startDate = "-infinity", endDate = "infinity", type }: OrderQuery
): Promise<Condition> {
  if (!employeeIds) {
    return sql`TRUE`
  }
  const people = db
    .selectFrom("orderPeople")
    .where(matchAny("orderPeople.employeeId", employeeIds))
  const matches = people
    .select(["serviceDate", "orderId"])
    .where("serviceDate", ">=", startDate)
    .where("serviceDate", "<=", endDate)

  const excessMatch = await matches
    .offset(MAX_PRESORTED_MATCHES)
    .limit(1)
    .executeTakeFirst()
  if (excessMatch) {
    return sql`orders.id IN ${people.select("orderId")}`
  }
  // With the matches filtered and sorted, PostgreSQL reads only a page of orders.
  const sortedMatches = matches
    .where(matchAny("orderPeople.orderType", type))
    .distinct()
    .orderBy("serviceDate", "desc")
  return sql`(orders.service_date, orders.id) IN ${sortedMatches}`
}
