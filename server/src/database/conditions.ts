import { splitSearchTerms } from "@matula/domain/text/search"
import type { Period } from "@matula/domain/time/calendar"
import { TIME_ZONE } from "@matula/domain/time/localTime"
import { type Expression, expressionBuilder, sql, type SqlBool } from "kysely"

import type { Tables } from "./tables"

export type Condition = Expression<SqlBool>

/** A column qualified by its table, such as "orders.frontId". */
export type ColumnName = {
  [Table in keyof Tables]: `${Table}.${keyof Tables[Table] & string}`
}[keyof Tables]

/** Matches any of `values`. An omitted filter matches every row. */
export function matchAny(
  column: ColumnName,
  values: readonly unknown[] | undefined
): Condition {
  if (values?.length === 1) {
    // Unlike ANY, equality lets PostgreSQL 15 read an index in sort order.
    return matchEqual(column, values[0])
  }
  return values ? sql`${sql.ref(column)} = ANY(${values})` : sql`TRUE`
}

/** Matches `value`. An omitted filter matches every row. */
export function matchEqual(column: ColumnName, value: unknown): Condition {
  return value === undefined ? sql`TRUE` : sql`${sql.ref(column)} = ${value}`
}

/** Matches a timestamptz column by its date in America/Sao_Paulo. */
export function matchInstantInPeriod(
  column: ColumnName,
  { startDate = "-infinity", endDate = "infinity" }: Partial<Period>
): Condition {
  return sql`(
    ${sql.ref(column)} >= ${startDate}::date::timestamp AT TIME ZONE ${TIME_ZONE}
    AND ${sql.ref(column)} < (${endDate}::date + 1)::timestamp AT TIME ZONE ${TIME_ZONE}
  )`
}

/** The SQL form of `matchesSearchTerms`, for a search key column. */
export function matchSearchText(
  column: ColumnName,
  searchText: string | undefined
): Condition {
  const text = sql`replace(replace(${sql.ref(column)}, '.', ''), '-', '')`
  const termConditions = splitSearchTerms(searchText ?? "").map(
    (term) => sql<SqlBool>`strpos(${text}, ${term}) > 0`
  )
  return expressionBuilder().and(termConditions)
}
