import path from "node:path"

import { createServer as createViteServer } from "vite"

import { buildServer } from "../../server/src/buildServer"
import { systemClock } from "../../server/src/clock"
import { ConfigError, parseConfig } from "../../server/src/config"
import { registerJobs } from "../../server/src/jobs/registerJobs"
import { testLogins } from "../testLogins"
import { ConsoleMailer } from "./ConsoleMailer"
import { getDevDatabaseUrl } from "./databaseUrl"
import { prepareDevDatabase } from "./prepareDevDatabase"

// Loopback only: anyone who reaches this server can read every sign-in code.
const HOST = "127.0.0.1"

async function startApiServer(): Promise<string> {
  const config = parseConfig({
    DATABASE_URL: getDevDatabaseUrl(),
    PORT: process.env.PORT,
    SMTP_URL: "smtp://unused.invalid",
    MAIL_FROM: "matula@matula.example",
    SECRET_KEY: "development-only-secret-key-of-matula",
    LOG_LEVEL: "warn",
  })
  const db = await prepareDevDatabase(config.databaseUrl)
  const mailer = new ConsoleMailer()
  const context = { config, db, mailer, clock: systemClock }
  const server = await buildServer(context)
  registerJobs(server, context)
  server.get<{ Querystring: { email: string } }>(
    "/api/dev/code",
    ({ query }) => ({
      code: mailer.codesByEmail.get(query.email),
    })
  )
  return server.listen({ host: HOST, port: config.port })
}

async function startWebServer(apiOrigin: string): Promise<string> {
  const server = await createViteServer({
    configFile: path.resolve("app/vite.config.mts"),
    root: path.resolve("dev/app"),
    clearScreen: false,
    server: { host: HOST, proxy: { "/api": { target: apiOrigin, ws: true } } },
  })
  await server.listen()
  return String(server.resolvedUrls?.local[0])
}

try {
  const apiOrigin = await startApiServer()
  const webUrl = await startWebServer(apiOrigin)
  console.log(`\nMatula is running at ${webUrl} (API: ${apiOrigin}/api)`)
  console.log(
    "Test logins; tap one on the sign-in screen, or read its code here:"
  )
  console.table(testLogins)
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exit(1)
}
