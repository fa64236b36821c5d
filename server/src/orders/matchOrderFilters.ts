import type { ListFilters } from "@matula/domain/api/lists"
import { type Meal, MEALS } from "@matula/domain/orders/enums"
import type { OrderQuery } from "@matula/domain/orders/schemas"
import { STATUSES_BEFORE_READY } from "@matula/domain/orders/status"
import { toLocalDateTime } from "@matula/domain/time/localTime"
import { expressionBuilder, sql } from "kysely"

import { type Condition, matchAny } from "../database/conditions"
import type { Tables } from "../database/tables"
import { hasRatingExpression } from "./selectOrders"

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

function matchOrdersWithMeal(
  meal: Meal,
  unitPricesCents: number[] | undefined
): Condition {
  return eb.and([
    eb(`orders.${meal}Qty`, ">", 0),
    matchAny(priceColumns[meal], unitPricesCents),
  ])
}

/** The scope applies `companyId`. The filters by person have their own modules. */
export function matchOrderFilters(
  filters: Omit<
    ListFilters<OrderQuery>,
    "companyId" | "employeeId" | "searchText"
  >,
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
