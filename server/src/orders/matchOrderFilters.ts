import type { ListFilters } from "@matula/domain/api/lists"
import { type Meal, MEALS } from "@matula/domain/orders/enums"
import type { OrderQuery } from "@matula/domain/orders/schemas"
import { STATUSES_BEFORE_READY } from "@matula/domain/orders/status"
import { toLocalDateTime } from "@matula/domain/time/localTime"
import { expressionBuilder, sql } from "kysely"

import { type Condition, matchAny } from "../database/conditions"
import type { Tables } from "../database/tables"
import { hasRatingExpression } from "./selectOrders"

/** For more people, sorting every match is slower than scanning the latest orders. */
const MAX_PRESORTED_EMPLOYEES = 16

const eb = expressionBuilder<Tables, "orders">()

const priceColumns = {
  coffee: "orders.priceCoffee",
  lunch: "orders.priceLunch",
  dinner: "orders.priceDinner",
} as const

/** The SQL form of `isOverdue`. */
export function matchOverdueOrders(now: Date): Condition {
  const { date, time } = toLocalDateTime(now)
  return eb.and([
    matchAny("orders.status", STATUSES_BEFORE_READY),
    sql<boolean>`(orders.service_date, orders.requested_time) < (${date}, ${time})`,
  ])
}

export function matchOrdersOfEmployees(employeeIds: string[]): Condition {
  if (employeeIds.length <= MAX_PRESORTED_EMPLOYEES) {
    // With the matches sorted by date, PostgreSQL reads only a page of orders.
    return sql`(orders.service_date, orders.id) IN (
      SELECT DISTINCT service_date, order_id FROM order_people
      WHERE employee_id = ANY(${employeeIds}) ORDER BY service_date DESC
    )`
  }
  return eb.exists(
    eb
      .selectFrom("orderPeople")
      .whereRef("orderPeople.orderId", "=", "orders.id")
      .where(matchAny("orderPeople.employeeId", employeeIds))
  )
}

function matchOrdersWithMeal(
  meal: Meal,
  unitPricesCents: number[] | undefined
): Condition {
  return eb.and([
    eb(`orders.${meal}Qty`, ">", 0),
    matchAny(priceColumns[meal], unitPricesCents),
  ])
}

/** The scope applies `companyId`, and `matchOrderSearch` applies `searchText`. */
export function matchOrderFilters(
  filters: Omit<ListFilters<OrderQuery>, "companyId" | "searchText">,
  now: Date
): Condition {
  const conditions = [
    matchAny("orders.frontId", filters.frontId),
    matchAny("orders.teamId", filters.teamId),
    matchAny("orders.supplierId", filters.supplierId),
    matchAny("orders.createdBy", filters.createdBy),
    matchAny("orders.status", filters.status),
    matchAny("orders.type", filters.type),
    matchAny("orders.orderNumber", filters.orderNumber),
  ]
  if (filters.startDate) {
    conditions.push(eb("orders.serviceDate", ">=", filters.startDate))
  }
  if (filters.endDate) {
    conditions.push(eb("orders.serviceDate", "<=", filters.endDate))
  }
  if (filters.employeeId) {
    conditions.push(matchOrdersOfEmployees(filters.employeeId))
  }
  if (filters.meal || filters.unitPriceCents) {
    const mealConditions = (filters.meal ?? MEALS).map((meal) =>
      matchOrdersWithMeal(meal, filters.unitPriceCents)
    )
    conditions.push(eb.or(mealConditions))
  }
  if (filters.isOverdue !== undefined) {
    const isOverdue = matchOverdueOrders(now)
    conditions.push(filters.isOverdue ? isOverdue : eb.not(isOverdue))
  }
  if (filters.hasRating !== undefined) {
    conditions.push(eb(hasRatingExpression, "=", filters.hasRating))
  }
  return eb.and(conditions)
}
