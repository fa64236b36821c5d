import { sql } from "kysely"

import { ConfigError } from "../../server/src/config"
import {
  createDatabase,
  type Database,
} from "../../server/src/database/createDatabase"
import { migrateDatabase } from "../../server/src/database/migrateDatabase"
import { createDatabaseIfMissing } from "./databaseAdministration"
import { seedDatabase } from "./seed/seedDatabase"

/** A comment on the `companies` table records how far the seed has run. */
type SeedState = "seed started" | "seed complete"

async function readSeedState(db: Database): Promise<SeedState | null> {
  const { rows } = await sql<{ state: SeedState | null }>`
    SELECT obj_description(to_regclass('companies'), 'pg_class') AS state
  `.execute(db)
  return rows[0]?.state ?? null
}

async function writeSeedState(db: Database, state: SeedState): Promise<void> {
  await sql`COMMENT ON TABLE companies IS ${sql.lit(state)}`.execute(db)
}

/** Migrates `db` and seeds it once. An interrupted seed starts again. */
export async function migrateAndSeed(db: Database, now: Date): Promise<void> {
  const seedState = await readSeedState(db)
  if (seedState === "seed started") {
    await sql`DROP SCHEMA public CASCADE; CREATE SCHEMA public`.execute(db)
  }
  await migrateDatabase(db)
  if (seedState === "seed complete") {
    return
  }
  if (await db.selectFrom("companies").select("id").executeTakeFirst()) {
    throw new ConfigError(
      "The database at DATABASE_URL has companies that the seed did not create."
    )
  }

  console.log("Seeding the development database…")
  await writeSeedState(db, "seed started")
  await seedDatabase(db, now)
  await writeSeedState(db, "seed complete")
}

export async function prepareDevDatabase(
  databaseUrl: string
): Promise<Database> {
  const { pathname } = new URL(databaseUrl)
  await createDatabaseIfMissing(decodeURIComponent(pathname.slice(1)))
  const db = createDatabase(databaseUrl)
  await migrateAndSeed(db, new Date())
  return db
}
