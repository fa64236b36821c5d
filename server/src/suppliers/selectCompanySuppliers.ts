import type { Supplier } from "@matula/domain/suppliers/schemas"
import type { SupplierCoverage } from "@matula/domain/suppliers/selectAvailableSuppliers"
import { type Expression, expressionBuilder, type RawBuilder } from "kysely"
import { jsonArrayFrom } from "kysely/helpers/postgres"

import type { Tables } from "../database/tables"
import { selectPrices } from "../settings/selectPrices"

export type CompanySupplier = SupplierCoverage &
  Pick<Supplier, "id" | "name" | "phone" | "pricesCents">

/** A subquery for the suppliers of a company that the outer query has scoped. */
export function selectCompanySuppliers(
  companyId: Expression<string>
): RawBuilder<CompanySupplier[]> {
  return jsonArrayFrom(
    expressionBuilder<Tables>()
      .selectFrom("supplierCompanies")
      .innerJoin("suppliers", "suppliers.id", "supplierCompanies.supplierId")
      .select(({ selectFrom }) => [
        "suppliers.id",
        "suppliers.name",
        "supplierCompanies.phone",
        "supplierCompanies.frontIds",
        "supplierCompanies.active",
        selectPrices("supplierCompanies").as("pricesCents"),
        jsonArrayFrom(
          selectFrom("memberships")
            .select("memberships.frontIds")
            .whereRef(
              "memberships.companyId",
              "=",
              "supplierCompanies.companyId"
            )
            .whereRef("memberships.supplierId", "=", "suppliers.id")
        ).as("restaurantUsers"),
      ])
      .where("supplierCompanies.companyId", "=", companyId)
      .orderBy("suppliers.sortKey")
  )
}
