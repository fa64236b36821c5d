import { ROLES } from "@matula/domain/access/roles"
import { beforeAll, describe, expect, it, onTestFinished } from "vitest"

import {
  createDatabase,
  type Database,
} from "../../../server/src/database/createDatabase"
import { migrateDatabase } from "../../../server/src/database/migrateDatabase"
import { insertSampleCompany } from "../../../server/src/testing/insertSampleCompany"
import { testLogins } from "../../testLogins"
import { createTemporaryDatabase } from "../databaseAdministration"
import { migrateAndSeed } from "../prepareDevDatabase"

const now = new Date("2027-01-08T09:00-03:00")

async function openEmptyDatabase() {
  const database = await createTemporaryDatabase()
  const db = createDatabase(database.url)

  async function dropDatabase() {
    await db.destroy()
    await database.drop()
  }
  return { db, dropDatabase }
}

describe("the seeded database", () => {
  let db: Database

  beforeAll(async () => {
    const database = await openEmptyDatabase()
    db = database.db
    return database.dropDatabase
  })

  beforeAll(() => migrateAndSeed(db, now), 300_000)

  it.each(ROLES)("has the test login of the %s role", async (role) => {
    const memberships = await db
      .selectFrom("memberships")
      .innerJoin("users", "users.id", "memberships.userId")
      .select("role")
      .where("users.email", "=", testLogins[role].email)
      .execute()

    expect(memberships).toContainEqual({ role })
  })

  it("has no order of today from the test supervisor", async () => {
    const latestOrder = await db
      .selectFrom("orders")
      .innerJoin("users", "users.id", "orders.createdBy")
      .select("serviceDate")
      .where("users.email", "=", testLogins.supervisor.email)
      .orderBy("serviceDate", "desc")
      .executeTakeFirst()

    expect(latestOrder).toEqual({ serviceDate: "2027-01-07" })
  })

  it("is not seeded a second time", async () => {
    await migrateAndSeed(db, now)

    const companies = await db.selectFrom("companies").select("id").execute()
    expect(companies).toHaveLength(2)
  })
})

it("refuses a database with a company that the seed did not create", async () => {
  const { db, dropDatabase } = await openEmptyDatabase()
  onTestFinished(dropDatabase)
  await migrateDatabase(db)
  await insertSampleCompany(db, now)

  await expect(migrateAndSeed(db, now)).rejects.toThrow("did not create")
})
