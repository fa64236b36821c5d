import { createTemporaryDatabase } from "../../dev/server/databaseAdministration"
import { createDatabase } from "../../server/src/database/createDatabase"
import { startServerProcess } from "./startServerProcess"
import { startSmtpServer } from "./startSmtpServer"

export type Backend = Awaited<ReturnType<typeof startBackend>>

/** The production server on an empty database, with a local SMTP server. */
export async function startBackend() {
  const database = await createTemporaryDatabase()
  const smtp = await startSmtpServer()
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    SMTP_URL: smtp.url,
  })
  const db = createDatabase(database.url)

  async function stop() {
    await server.stop()
    await smtp.stop()
    await db.destroy()
    await database.drop()
  }
  return {
    origin: server.origin,
    outputLines: server.outputLines,
    databaseName: database.name,
    databaseUrl: database.url,
    db,
    smtp,
    stop,
  }
}
