import type { FastifyInstance } from "fastify"

import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from "../../../dev/server/databaseAdministration"
import { buildServer } from "../buildServer"
import { parseConfig } from "../config"
import type { ServerContext } from "../context"
import { createDatabase, type Database } from "../database/createDatabase"
import { FakeClock } from "./FakeClock"
import { FakeMailer } from "./FakeMailer"

export const clock = new FakeClock()
export const mailer = new FakeMailer()

// Each test file has its own database and server.
export let db: Database
export let context: ServerContext
export let server: FastifyInstance
let database: TemporaryDatabase

export async function startTestServer(templateName: string): Promise<void> {
  database = await createTemporaryDatabase(templateName)
  db = createDatabase(database.url)
  const config = parseConfig({
    DATABASE_URL: database.url,
    SMTP_URL: "smtp://127.0.0.1:2525",
    MAIL_FROM: "matula@matula.example",
    SECRET_KEY: "a-test-secret-key-of-32-characters",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  })
  context = { config, db, mailer, clock }
  server = await buildServer(context)
  await server.listen({ host: "127.0.0.1", port: 0 })
}

export async function stopTestServer(): Promise<void> {
  await server.close()
  await db.destroy()
  await database.drop()
}
