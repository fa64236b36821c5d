import { randomUUID } from "node:crypto"

import pg from "pg"

import { ConfigError } from "../../server/src/config"
import { getSiblingDatabaseUrl } from "./databaseUrl"

export type TemporaryDatabase = {
  name: string
  url: string
  drop: () => Promise<void>
}

/** Runs `statement` in the development server's `postgres` database. */
export async function executeStatement(
  statement: string,
  parameters: string[] = []
): Promise<pg.QueryResult> {
  const client = new pg.Client(getSiblingDatabaseUrl("postgres"))
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} (${cause.message || cause.code}): start it, or set DATABASE_URL to its address.`
    )
  })
  try {
    return await client.query(statement, parameters)
  } finally {
    await client.end()
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  const { rowCount } = await executeStatement(
    "SELECT FROM pg_database WHERE datname = $1",
    [name]
  )
  if (rowCount === 0) {
    await executeStatement(`CREATE DATABASE ${pg.escapeIdentifier(name)}`)
  }
}

export async function createTemporaryDatabase(
  templateName = "template0"
): Promise<TemporaryDatabase> {
  const name = `matula_test_${randomUUID().replaceAll("-", "")}`
  await executeStatement(`CREATE DATABASE ${name} TEMPLATE ${templateName}`)
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: async () => {
      await executeStatement(`DROP DATABASE ${name} WITH (FORCE)`)
    },
  }
}
