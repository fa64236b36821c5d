import { randomUUID } from "node:crypto"

import { sql } from "kysely"
import { expect, onTestFinished } from "vitest"

import {
  createTemporaryDatabase,
  executeStatement,
} from "../../dev/server/databaseAdministration"
import { createDatabase } from "../../server/src/database/createDatabase"
import { requestCode } from "../support/api"
import { it, startAdditionalProcess } from "./fixtures"

/** Returns the URL of an empty database whose owner has no other privilege. */
async function createUnprivilegedDatabase() {
  const { name, url, drop } = await createTemporaryDatabase()
  const password = randomUUID()
  onTestFinished(async () => {
    await drop()
    await executeStatement(`DROP ROLE IF EXISTS ${name}`)
  })
  await executeStatement(`
    CREATE ROLE ${name} LOGIN PASSWORD '${password}' ROLE CURRENT_USER;
    ALTER DATABASE ${name} OWNER TO ${name}`)
  return Object.assign(new URL(url), { username: name, password }).toString()
}

it("runs as a database owner who is not a superuser", async ({ backend }) => {
  const url = await createUnprivilegedDatabase()
  const server = await startAdditionalProcess(backend, { DATABASE_URL: url })
  const db = createDatabase(url)
  onTestFinished(() => db.destroy())
  await sql`SELECT create_company(
    'Florestal Araguaia', '12.ABC.345/01DE-35', 'admin@araguaia.example', 'Paula'
  )`.execute(db)

  const response = await requestCode(server, "admin@araguaia.example")

  expect(response.status).toBe(204)
})

it("exits and names an invalid variable", async ({ backend }) => {
  const start = startAdditionalProcess(backend, { SECRET_KEY: "short" })

  await expect(start).rejects.toThrow(
    "exited with 1: Invalid configuration: SECRET_KEY must have at least 32 characters."
  )
})

it("exits and names DATABASE_URL when the database does not exist", async ({
  backend,
}) => {
  const database = await createTemporaryDatabase()
  await database.drop()

  const start = startAdditionalProcess(backend, { DATABASE_URL: database.url })

  await expect(start).rejects.toThrow(/exited with 1: .*DATABASE_URL/)
})

it("exits and names PORT when it is in use", async ({ backend }) => {
  const { port } = new URL(backend.origin)

  const start = startAdditionalProcess(backend, { PORT: port })

  await expect(start).rejects.toThrow(/exited with 1: .*PORT.*EADDRINUSE/s)
})
