import type { Page } from "@matula/domain/api/lists"
import { sql } from "kysely"
import type * as z from "zod"

import type { Condition } from "../database/conditions"
import type { Tables } from "../database/tables"
import { ApiError } from "./ApiError"

/** Returns the sort key of the previous page's last row. */
export function decodeCursor<SortKey>(
  cursor: string,
  sortKeySchema: z.ZodType<SortKey>
): SortKey {
  try {
    const json = Buffer.from(cursor, "base64url").toString()
    return sortKeySchema.parse(JSON.parse(json))
  } catch (cause) {
    throw new ApiError("malformed_request", { reason: "cursor" }, { cause })
  }
}

/**
 * Matches the rows that follow `cursor` in descending order. The fields of
 * `sortKeySchema` are the sort columns of `table`, most significant first.
 */
export function matchRowsAfterCursor(
  table: keyof Tables,
  cursor: string | undefined,
  sortKeySchema: z.ZodObject
): Condition {
  if (!cursor) {
    return sql`TRUE`
  }
  const sortKey = decodeCursor(cursor, sortKeySchema)
  const columns = Object.keys(sortKey).map((name) =>
    sql.ref(`${table}.${name}`)
  )
  return sql`(${sql.join(columns)}) < (${sql.join(Object.values(sortKey))})`
}

/** `rows` is queried with `limit + 1`: the extra row shows that a page follows. */
export function createPage<SortKey, Row extends SortKey>(
  rows: Row[],
  limit: number,
  sortKeySchema: z.ZodType<SortKey>
): Page<Row> {
  const items = rows.slice(0, limit)
  const lastItem = items.at(-1)
  if (rows.length <= limit || lastItem === undefined) {
    return { items, nextCursor: null }
  }
  const json = JSON.stringify(sortKeySchema.parse(lastItem))
  return { items, nextCursor: Buffer.from(json).toString("base64url") }
}
