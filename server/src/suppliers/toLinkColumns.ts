import type { SupplierFields } from "@matula/domain/suppliers/schemas"
import type { Selectable } from "kysely"

import type { Tables } from "../database/tables"

type LinkColumns = Omit<
  Selectable<Tables["supplierCompanies"]>,
  "companyId" | "supplierId" | "active"
>

/** The fields that are stored on the supplier's link to the company. */
export function toLinkColumns({
  frontIds,
  phone,
  pricesCents,
}: SupplierFields): LinkColumns {
  return {
    frontIds,
    phone: phone ?? null,
    priceCoffee: pricesCents?.coffee ?? null,
    priceLunch: pricesCents?.lunch ?? null,
    priceDinner: pricesCents?.dinner ?? null,
  }
}
