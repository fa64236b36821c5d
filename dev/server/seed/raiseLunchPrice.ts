import type { Database } from "../../../server/src/database/createDatabase"
import type { SeededCompany } from "./seedCompanies"

export async function raiseLunchPrice(
  db: Database,
  company: SeededCompany,
  _now: Date
): Promise<void> {
  await db
    .updateTable("settings")
    .set({ priceLunch: 2200 })
    .where("companyId", "=", company.id)
    .execute()
}
