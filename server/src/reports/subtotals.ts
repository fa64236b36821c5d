import { MEALS } from "@matula/domain/orders/enums"
import { type RawBuilder, sql } from "kysely"

// A report reads the orders into a few subtotals, then adds those up in
// several ways. "Sums" are columns over orders; "totals", over subtotals.

export type SqlFragment = RawBuilder<unknown>

export const costSums = sql`
  count(*) AS order_count, sum(total_cents) AS total_cents,
  sum(coffee_qty) AS coffee_qty, sum(coffee_qty * price_coffee) AS coffee_cents,
  sum(lunch_qty) AS lunch_qty, sum(lunch_qty * price_lunch) AS lunch_cents,
  sum(dinner_qty) AS dinner_qty, sum(dinner_qty * price_dinner) AS dinner_cents`

export const iceSums = sql`
  sum(ice_liters) AS ice_liters, sum(ice_bottles) AS ice_bottles`

const mealEntries = MEALS.map(
  (meal) => sql`${sql.lit(meal)}, json_build_object(
    'quantity', coalesce(sum(${sql.ref(`${meal}_qty`)}), 0),
    'totalCents', coalesce(sum(${sql.ref(`${meal}_cents`)}), 0)
  )`
)

/** The fields of `CostTotals`. */
export const costTotals = sql`
  coalesce(sum(order_count), 0) AS order_count,
  coalesce(sum(total_cents), 0) AS total_cents,
  json_build_object(${sql.join(mealEntries)}) AS by_meal`

export const iceTotals = sql`
  coalesce(sum(ice_liters), 0) AS ice_liters,
  coalesce(sum(ice_bottles), 0) AS ice_bottles`

function selectOrderTotal(condition: SqlFragment): SqlFragment {
  return sql`json_build_object(
    'orderCount', coalesce(sum(order_count) FILTER (WHERE ${condition}), 0),
    'totalCents', coalesce(sum(total_cents) FILTER (WHERE ${condition}), 0)
  )`
}

/** One row of `PeriodTotals`. The caller defines `status_subtotals`. */
export const periodTotalsQuery = sql`
  SELECT
    ${costTotals}, ${iceTotals},
    ${selectOrderTotal(sql`status = 'picked_up'`)} AS picked_up,
    ${selectOrderTotal(sql`status <> 'picked_up'`)} AS not_picked_up,
    (
      SELECT coalesce(sum(order_count), 0)
      FROM status_subtotals WHERE status = 'cancelled'
    ) AS cancelled_order_count
  FROM status_subtotals WHERE status <> 'cancelled'`

/** The rows of `query`, in its order, as one JSON array. */
export function selectJsonArray(query: SqlFragment): SqlFragment {
  return sql`(SELECT coalesce(json_agg(item), '[]') FROM (${query}) AS item)`
}
