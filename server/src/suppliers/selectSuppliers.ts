import type { SessionMembership } from "@matula/domain/auth/schemas"
import type { Supplier } from "@matula/domain/suppliers/schemas"
import { type SelectQueryBuilder, sql } from "kysely"

import { type Condition, matchEqual } from "../database/conditions"
import type { Database } from "../database/createDatabase"
import type { Tables } from "../database/tables"
import { selectPrices } from "../settings/selectPrices"

function matchMembership({
  companyId,
  frontIds,
}: SessionMembership): Condition {
  const companyCondition = matchEqual("supplierCompanies.companyId", companyId)
  const servedFrontIds = sql.ref("supplierCompanies.frontIds")
  return frontIds.length === 0
    ? companyCondition
    : sql`(${companyCondition} AND (${servedFrontIds} = '{}' OR ${servedFrontIds} && ${frontIds}))`
}

/** The suppliers that serve a front in the scope of `memberships`. */
export function selectSuppliers(
  db: Database,
  memberships: SessionMembership[]
): SelectQueryBuilder<Tables, "supplierCompanies" | "suppliers", Supplier> {
  return db
    .selectFrom("supplierCompanies")
    .innerJoin("suppliers", "suppliers.id", "supplierCompanies.supplierId")
    .select([
      "suppliers.id",
      "supplierCompanies.companyId",
      "suppliers.name",
      "supplierCompanies.frontIds",
      "supplierCompanies.phone",
      selectPrices("supplierCompanies").as("pricesCents"),
      "supplierCompanies.active",
    ])
    .where(({ or }) => or(memberships.map(matchMembership)))
}
