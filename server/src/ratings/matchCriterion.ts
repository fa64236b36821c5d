import type { Criterion } from "@matula/domain/ratings/schemas"
import { type RawBuilder, sql } from "kysely"

/** Matches the ratings in which some criterion has all of these `values`. */
export function matchCriterion(
  values: Partial<Criterion>
): RawBuilder<boolean> {
  return sql`(ratings.criteria @> ${JSON.stringify([values])})`
}
