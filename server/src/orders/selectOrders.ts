import type { OrderSummary } from "@matula/domain/orders/schemas"
import { type SelectQueryBuilder, sql } from "kysely"

import { type AccessScope, listPermittedMemberships } from "../access/scope"
import { matchOrdersInScope } from "../access/scopeConditions"
import type { Database } from "../database/createDatabase"
import { selectInstant } from "../database/selectInstant"
import type { Tables } from "../database/tables"
import { selectPrices } from "../settings/selectPrices"

type OrderSelection = SelectQueryBuilder<
  Tables,
  "orders" | "companies" | "fronts" | "teams" | "suppliers",
  Omit<OrderSummary, "people">
>

// For EXISTS, PostgreSQL may hash every rating, however small the LIMIT.
export const hasRatingExpression = sql<boolean>`((SELECT order_id FROM ratings WHERE ratings.order_id = orders.id) IS NOT NULL)`

/** The fields that the list and the detail of orders in scope share. */
export function selectOrders(db: Database, scope: AccessScope): OrderSelection {
  return db
    .selectFrom("orders")
    .innerJoin("companies", "companies.id", "orders.companyId")
    .innerJoin("fronts", "fronts.id", "orders.frontId")
    .innerJoin("teams", "teams.id", "orders.teamId")
    .innerJoin("suppliers", "suppliers.id", "orders.supplierId")
    .select([
      "orders.id",
      "orders.orderNumber",
      "orders.companyId",
      "companies.name as companyName",
      "orders.frontId",
      "fronts.name as frontName",
      "orders.teamId",
      "teams.name as teamName",
      "orders.supplierId",
      "suppliers.name as supplierName",
      "orders.type",
      "orders.serviceDate",
      "orders.requestedTime",
      "orders.note",
      "orders.status",
      "orders.coffeeQty",
      "orders.lunchQty",
      "orders.dinnerQty",
      "orders.iceLiters",
      "orders.iceBottles",
      selectPrices("orders").as("pricesCents"),
      "orders.totalCents",
      "orders.createdBy",
      selectInstant("orders.createdAt").as("createdAt"),
      hasRatingExpression.as("hasRating"),
    ])
    .where(matchOrdersInScope(listPermittedMemberships(scope, "readOrders")))
}
