import type { Database } from "../database/createDatabase"

const EXPIRING_TABLES = ["signInCodes", "signInFailures", "sessions"] as const

export async function deleteExpiredCredentials(
  db: Database,
  now: Date
): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await db.deleteFrom(table).where("expiresAt", "<=", now).execute()
  }
}
