import { addCalendarDays, listPeriodDates } from "@matula/domain/time/calendar"
import { getToday } from "@matula/domain/time/localTime"

import type { Database } from "../../../server/src/database/createDatabase"
import { testLogins } from "../../testLogins"
import { raiseLunchPrice } from "./raiseLunchPrice"
import { seedAdminChanges } from "./seedAdminChanges"
import { seedCompanies } from "./seedCompanies"
import { seedOrders } from "./seedOrders"
import { seedRatings } from "./seedRatings"

const HISTORY_DAYS = 60
const DAYS_SINCE_PRICE_CHANGE = 12

export async function seedDatabase(db: Database, now: Date): Promise<void> {
  const today = getToday(now)
  const priceChangeDate = addCalendarDays(today, -DAYS_SINCE_PRICE_CHANGE)
  const period = {
    startDate: addCalendarDays(today, 1 - HISTORY_DAYS),
    endDate: today,
  }
  const companies = await seedCompanies(db)

  for (const serviceDate of listPeriodDates(period)) {
    for (const company of companies) {
      for (const team of company.teams) {
        await seedOrders(db, team, serviceDate, now)
      }
      if (company.admin.user.email === testLogins.admin.email) {
        await seedAdminChanges(db, company, serviceDate, today)
      }
      if (serviceDate === priceChangeDate) {
        await raiseLunchPrice(
          db,
          company,
          new Date(`${serviceDate}T19:40-03:00`)
        )
      }
    }
  }
  await seedRatings(db, companies, now)
}
