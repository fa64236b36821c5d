import { type Migration, Migrator } from "kysely"

import type { Database } from "./createDatabase"
import * as organization from "./migrations/001_organization"
import * as signIn from "./migrations/002_sign_in"
import * as orders from "./migrations/003_orders"
import * as createCompany from "./migrations/004_create_company"
import * as ratings from "./migrations/005_ratings"
import * as auditLog from "./migrations/006_audit_log"
import * as importJobs from "./migrations/007_import_jobs"
import * as immutableHistory from "./migrations/008_immutable_history"
import * as orderReminders from "./migrations/009_order_reminders"
import * as formerNames from "./migrations/010_former_names"
import * as accessNotifications from "./migrations/011_access_notifications"
import * as searchIndexes from "./migrations/012_search_indexes"
import * as sortKeys from "./migrations/013_sort_keys"

const migrations: Record<string, Migration> = {
  "001_organization": organization,
  "002_sign_in": signIn,
  "003_orders": orders,
  "004_create_company": createCompany,
  "005_ratings": ratings,
  "006_audit_log": auditLog,
  "007_import_jobs": importJobs,
  "008_immutable_history": immutableHistory,
  "009_order_reminders": orderReminders,
  "010_former_names": formerNames,
  "011_access_notifications": accessNotifications,
  "012_search_indexes": searchIndexes,
  "013_sort_keys": sortKeys,
}

/** Kysely holds an advisory lock, so several processes can start together. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  })
  const { error } = await migrator.migrateToLatest()
  if (error) {
    throw new Error("Migration of the database at DATABASE_URL failed", {
      cause: error,
    })
  }
}
