import { type RawBuilder, sql } from "kysely"

import type { ColumnName } from "./conditions"

/** A timestamptz column in the format of `Date.prototype.toISOString`. */
export function selectInstant(column: ColumnName): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
}
