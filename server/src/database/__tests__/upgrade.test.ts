import { readFile } from "node:fs/promises"

import pg from "pg"
import { describe, expect, it, onTestFinished } from "vitest"

import { createTemporaryDatabase } from "../../../../dev/server/databaseAdministration"
import { createSession } from "../../auth/sessions"
import { buildServer } from "../../buildServer"
import { dumpRows } from "../../testing/dumpRows"
import { clock, context } from "../../testing/testServer"
import { createDatabase, type Database } from "../createDatabase"
import { migrateDatabase } from "../migrateDatabase"

async function restoreReleasedDatabase(version: string) {
  const database = await createTemporaryDatabase()
  const dumpUrl = new URL(`database.${version}.sql`, import.meta.url)
  // A dump changes its connection's settings, so it does not use the pool.
  const client = new pg.Client(database.url)
  await client.connect()
  await client.query(await readFile(dumpUrl, "utf8"))
  await client.end()

  const db = createDatabase(database.url)
  onTestFinished(async () => {
    await db.destroy()
    await database.drop()
  })
  return db
}

async function listRows(db: Database) {
  const lines = await dumpRows(db)
  return lines.map((line) => JSON.parse(line.slice(line.indexOf("{"))))
}

async function getAsAdmin(db: Database, url: string) {
  const { userId } = await db
    .selectFrom("memberships")
    .select("userId")
    .where("role", "=", "admin")
    .executeTakeFirstOrThrow()
  const token = await createSession(db, userId, clock.now())
  const server = await buildServer({ ...context, db })
  onTestFinished(() => server.close())
  return server.inject({ url, headers: { authorization: `Bearer ${token}` } })
}

describe.each(["1.0.0"])("migrating a database of version %s", (version) => {
  it("keeps every row", async () => {
    const db = await restoreReleasedDatabase(version)
    const storedRows = await listRows(db)

    await migrateDatabase(db)

    expect(storedRows).not.toEqual([])
    expect(await listRows(db)).toEqual(
      expect.arrayContaining(
        storedRows.map((row) => expect.objectContaining(row))
      )
    )
  })

  it("finds its orders by an employee's former name", async () => {
    const db = await restoreReleasedDatabase(version)

    await migrateDatabase(db)

    const response = await getAsAdmin(db, "/api/orders?searchText=batista")
    expect(response.json().items).toMatchObject([
      { orderNumber: 3, status: "pending", totalCents: 4000 },
      { orderNumber: 2, status: "picked_up", totalCents: 6100 },
      { orderNumber: 1, status: "cancelled", totalCents: 6100 },
    ])
  })
})
