import { sql } from "kysely"

import { db as testDb } from "./testServer"

/** Every row of every table, each as a line of text, sorted. */
export async function dumpRows(db = testDb): Promise<string[]> {
  const selections = (await db.introspection.getTables()).map(
    ({ name }) =>
      sql`SELECT ${name} || ' ' || to_jsonb(row)::text AS line FROM ${sql.table(name)} AS row`
  )
  const { rows } = await sql<{ line: string }>`
    ${sql.join(selections, sql` UNION ALL `)} ORDER BY line
  `.execute(db)
  return rows.map((row) => row.line)
}
