import type { MealPrices } from "@matula/domain/settings/schemas"
import { type RawBuilder, sql } from "kysely"

type PricesByTable = {
  orders: MealPrices
  settings: MealPrices | null
  supplierCompanies: Partial<MealPrices> | null
}

/** The table's three price columns as one object; null when none is set. */
export function selectPrices<Table extends keyof PricesByTable>(
  tableName: Table
): RawBuilder<PricesByTable[Table]> {
  const table = sql.table(tableName)
  return sql`nullif(jsonb_strip_nulls(jsonb_build_object(
    'coffee', ${table}.price_coffee,
    'lunch', ${table}.price_lunch,
    'dinner', ${table}.price_dinner
  )), '{}')`
}
