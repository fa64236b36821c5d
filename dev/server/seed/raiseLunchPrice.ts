import type { Database } from "../../../server/src/database/createDatabase"
import { getSettings } from "../../../server/src/settings/getSettings"
import { saveSettings } from "../../../server/src/settings/saveSettings"
import type { SeededCompany } from "./seedCompanies"

export async function raiseLunchPrice(
  db: Database,
  { id: companyId, admin }: SeededCompany,
  now: Date
): Promise<void> {
  const settings = await getSettings(db, admin, companyId)
  const pricesCents = settings.pricesCents && {
    ...settings.pricesCents,
    lunch: 2200,
  }
  await saveSettings(db, admin, companyId, { ...settings, pricesCents }, now)
}
