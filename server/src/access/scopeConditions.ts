import type { SessionMembership } from "@matula/domain/auth/schemas"
import { expressionBuilder } from "kysely"

import {
  type ColumnName,
  type Condition,
  matchAny,
  matchEqual,
} from "../database/conditions"

const eb = expressionBuilder()

function matchMembership(
  { companyId, frontIds }: SessionMembership,
  companyColumn: ColumnName,
  frontColumn: ColumnName
): Condition {
  const companyCondition = matchEqual(companyColumn, companyId)
  return frontIds.length === 0
    ? companyCondition
    : eb.and([companyCondition, matchAny(frontColumn, frontIds)])
}

/** The SQL form of `canReadOrder`. */
export function matchOrdersInScope(
  memberships: SessionMembership[]
): Condition {
  return eb.or(
    memberships.map((membership) =>
      eb.and([
        matchMembership(membership, "orders.companyId", "orders.frontId"),
        matchEqual("orders.supplierId", membership.supplierId ?? undefined),
      ])
    )
  )
}

/** Also scopes employees, through a join with their team. */
export function matchTeamsInScope(memberships: SessionMembership[]): Condition {
  return eb.or(
    memberships.map((membership) =>
      matchMembership(membership, "teams.companyId", "teams.frontId")
    )
  )
}

export function matchFrontsInScope(
  memberships: SessionMembership[]
): Condition {
  return eb.or(
    memberships.map((membership) =>
      matchMembership(membership, "fronts.companyId", "fronts.id")
    )
  )
}
