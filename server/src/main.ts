import { buildServer } from "./buildServer"
import { systemClock } from "./clock"
import { ConfigError, parseConfig } from "./config"
import { createDatabase } from "./database/createDatabase"
import { migrateDatabase } from "./database/migrateDatabase"
import { registerWebApp } from "./http/registerWebApp"
import { registerJobs } from "./jobs/registerJobs"
import { createSmtpMailer } from "./mail/createSmtpMailer"

const WEB_APP_DIRECTORY = new URL("../../app/dist", import.meta.url)

async function startServer(): Promise<void> {
  const config = parseConfig(process.env)
  const db = createDatabase(config.databaseUrl)
  await migrateDatabase(db)

  const mailer = createSmtpMailer(config)
  const context = { config, db, mailer, clock: systemClock }
  const server = await buildServer(context)
  registerJobs(server, context)
  await registerWebApp(server, WEB_APP_DIRECTORY)
  await server.listen({ host: config.host, port: config.port })

  async function stopServer(): Promise<void> {
    await server.close()
    await db.destroy()
  }
  process.once("SIGTERM", stopServer)
  process.once("SIGINT", stopServer)
}

try {
  await startServer()
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exit(1)
}
