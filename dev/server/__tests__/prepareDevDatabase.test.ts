import { ROLES } from "@matula/domain/access/roles"
import { beforeAll, describe, expect, it, onTestFinished } from "vitest"

import { createDatabase } from "../../../server/src/database/createDatabase"
import { migrateDatabase } from "../../../server/src/database/migrateDatabase"
import { insertSampleCompany } from "../../../server/src/testing/insertSampleCompany"
import { db } from "../../../server/src/testing/testServer"
import { testLogins } from "../../testLogins"
import { createTemporaryDatabase } from "../databaseAdministration"
import { migrateAndSeed } from "../prepareDevDatabase"

const now = new Date("2027-01-08T09:00-03:00")

describe("the seeded database", () => {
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
  const database = await createTemporaryDatabase()
  const otherDb = createDatabase(database.url)
  onTestFinished(async () => {
    await otherDb.destroy()
    await database.drop()
  })
  await migrateDatabase(otherDb)
  await insertSampleCompany(otherDb, now)

  await expect(migrateAndSeed(otherDb, now)).rejects.toThrow("did not create")
})
