import type { Settings } from "@matula/domain/settings/schemas"
import { type Expression, expressionBuilder, type RawBuilder } from "kysely"
import { jsonObjectFrom } from "kysely/helpers/postgres"

import type { Tables } from "../database/tables"
import { selectPrices } from "./selectPrices"

/** A subquery for the settings of a company that the outer query has scoped. */
export function selectSettings(
  companyId: Expression<string>
): RawBuilder<Settings> {
  return jsonObjectFrom(
    expressionBuilder<Tables>()
      .selectFrom("settings")
      .select([
        selectPrices("settings").as("pricesCents"),
        "settings.iceLitersPerPerson",
        "settings.bottleLiters",
        "settings.iceOrderTypes",
        "settings.mealsByType",
        "settings.requestedTimeByType",
      ])
      .where("settings.companyId", "=", companyId)
  ).$notNull()
}
