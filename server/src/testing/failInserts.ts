import { sql } from "kysely"
import { onTestFinished } from "vitest"

import type { Tables } from "../database/tables"
import { db } from "./testServer"

/** Makes every insert into `table` fail until the end of the test. */
export async function failInserts(table: keyof Tables) {
  const alterTable = sql`ALTER TABLE ${sql.table(table)}`
  await sql`${alterTable} ADD CONSTRAINT fail CHECK (false) NOT VALID`.execute(
    db
  )
  onTestFinished(async () => {
    await sql`${alterTable} DROP CONSTRAINT fail`.execute(db)
  })
}
