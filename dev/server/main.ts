import path from "node:path"

import { createServer as createViteServer } from "vite"

import { buildServer } from "../../server/src/buildServer"
import { systemClock } from "../../server/src/clock"
import { type Config, ConfigError } from "../../server/src/config"
import { registerJobs } from "../../server/src/jobs/registerJobs"
import { testLogins } from "../testLogins"
import { ConsoleMailer } from "./ConsoleMailer"
import { createDevConfig } from "./createDevConfig"
import { getDevDatabaseUrl } from "./databaseUrl"
import { prepareDevDatabase } from "./prepareDevDatabase"

async function startApiServer(config: Config): Promise<string> {
  const db = await prepareDevDatabase(config.databaseUrl)
  const mailer = new ConsoleMailer()
  const context = { config, db, mailer, clock: systemClock }
  const server = await buildServer(context)
  registerJobs(server, context)
  server.get<{ Querystring: { email: string } }>(
    "/api/dev/code",
    ({ query }) => ({ code: mailer.getLastCode(query.email) })
  )
  const { host, port } = config
  return server.listen({ host, port }).catch((cause: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot listen on port ${port} (${cause.code}): stop the process that uses it, or set PORT to a free port.`,
      { cause }
    )
  })
}

async function startWebServer(
  host: string,
  apiOrigin: string
): Promise<string> {
  const server = await createViteServer({
    configFile: path.resolve("app/vite.config.mts"),
    root: path.resolve("dev/app"),
    clearScreen: false,
    // With a cache, Vite finds a new import only when the page load fails on it.
    optimizeDeps: { force: true },
    server: { host, proxy: { "/api": { target: apiOrigin, ws: true } } },
  })
  await server.listen()
  return String(server.resolvedUrls?.local[0])
}

try {
  const config = createDevConfig(getDevDatabaseUrl())
  const apiOrigin = await startApiServer(config)
  const webUrl = await startWebServer(config.host, apiOrigin)
  console.log(`\nMatula is running at ${webUrl} (API: ${apiOrigin}/api)`)
  console.log(
    "Test logins; tap one on the sign-in screen, or read its code here:"
  )
  console.table(testLogins)
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error)
  process.exit(1)
}
