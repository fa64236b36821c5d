import { idSchema } from "@matula/domain/api/fields"
import type { Page } from "@matula/domain/api/lists"
import { type SelectQueryBuilder, sql } from "kysely"
import * as z from "zod"

import { createPage, decodeCursor } from "./pagination"

// People's names have no numbers, so their search key also sorts them.
const nameColumns = {
  fronts: "fronts.sortKey",
  teams: "teams.sortKey",
  suppliers: "suppliers.sortKey",
  employees: "employees.searchKey",
  memberships: "memberships.searchKey",
}

const sortKeySchema = z.object({
  // PostgreSQL rejects a NUL character in a parameter.
  nameKey: z.string().refine((key) => !key.includes("\0")),
  id: idSchema,
  companyId: idSchema,
})

/**
 * Executes `query` as one page sorted by name, ignoring case and accents.
 * `companyId` is in the key because a supplier has one row for each company.
 */
export async function fetchAlphabeticalPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string; companyId: string },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  tableName: keyof typeof nameColumns,
  { cursor, limit }: { cursor?: string; limit: number }
): Promise<Page<Row>> {
  const table = sql.table(tableName)
  const nameKey = sql.ref<string>(nameColumns[tableName])
  const companyTable =
    tableName === "suppliers" ? sql.table("supplierCompanies") : table
  const sortColumns = sql`${nameKey}, ${table}.id, ${companyTable}.company_id`
  const key = cursor ? decodeCursor(cursor, sortKeySchema) : null

  const rows = await query
    .select(nameKey.as("nameKey"))
    .where(
      key
        ? sql<boolean>`(${sortColumns}) > (${key.nameKey}, ${key.id}, ${key.companyId})`
        : sql<boolean>`TRUE`
    )
    .orderBy(sortColumns)
    .limit(limit + 1)
    .execute()
  return createPage(rows as (Row & { nameKey: string })[], limit, sortKeySchema)
}
