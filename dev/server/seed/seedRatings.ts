import type { Database } from "../../../server/src/database/createDatabase"
import type { SeededCompany } from "./seedCompanies"

export async function seedRatings(
  _db: Database,
  _companies: SeededCompany[],
  _now: Date
): Promise<void> {}
