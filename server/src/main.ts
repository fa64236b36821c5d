import { buildServer } from "./buildServer"
import { systemClock } from "./clock"
import { ConfigError, parseConfig } from "./config"
import { createDatabase } from "./database/createDatabase"
import { migrateDatabase } from "./database/migrateDatabase"
import { closeServer } from "./http/closeServer"
import { registerWebApp } from "./http/registerWebApp"
import { registerJobs } from "./jobs/registerJobs"
import { createSmtpMailer } from "./mail/createSmtpMailer"
import { restrictImageDecoders } from "./media/encodePhoto"

const WEB_APP_DIRECTORY = new URL("../../app/dist", import.meta.url)

/** The listeners stay, because npm forwards a signal that the group also gets. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => {
    process.on("SIGTERM", resolve)
    process.on("SIGINT", resolve)
  })
}

async function runServer(): Promise<void> {
  restrictImageDecoders()
  const config = parseConfig(process.env)
  const db = createDatabase(config.databaseUrl)
  await migrateDatabase(db)

  const mailer = createSmtpMailer(config)
  const context = { config, db, mailer, clock: systemClock }
  const server = await buildServer(context)
  registerJobs(server, context)
  await registerWebApp(server, WEB_APP_DIRECTORY)
  const stopSignal = waitForStopSignal()
  const { host, port } = config
  await server.listen({ host, port }).catch((cause: Error) => {
    throw new ConfigError(`Cannot listen on HOST and PORT: ${cause.message}`)
  })

  server.log.info(`Received ${await stopSignal}; shutting down`)
  await closeServer(server)
  await db.destroy()
}

try {
  await runServer()
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exit(1)
}
