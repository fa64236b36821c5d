import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely"
import pg from "pg"

import { enablePreparedStatements } from "./preparedQueries"
import type { Tables } from "./tables"

export type Database = Kysely<Tables>

const POOL_SIZE = 10
const CONNECTION_TIMEOUT_MS = 5000

const SESSION_SETTINGS = [
  "datestyle=ISO",
  // JIT compilation takes longer than any of this server's queries.
  "jit=off",
  // Starting parallel workers takes longer than a page of search results.
  "parallel_setup_cost=5000",
  // The default of 4 models a spinning disk, and avoids useful index scans.
  "random_page_cost=1.1",
]

function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE, TIME } = pg.types.builtins
  const parsers = new pg.TypeOverrides()
  parsers.setTypeParser(INT8, Number)
  parsers.setTypeParser(NUMERIC, Number)
  // A service date stays a yyyy-MM-dd string: a Date would add a time zone.
  parsers.setTypeParser(DATE, String)
  parsers.setTypeParser(TIME, (time) => time.slice(0, "HH:mm".length))
  return parsers
}

/**
 * A dropped connection emits "error", which ends the process if unhandled. The
 * pool discards that connection, and a query in flight rejects on its own.
 */
function ignoreConnectionError(): void {}

export function createDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types: createTypeParsers(),
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  })
  pool.on("error", ignoreConnectionError)
  pool.on("connect", (client) => client.on("error", ignoreConnectionError))

  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: enablePreparedStatements(pool) }),
    plugins: [new CamelCasePlugin()],
  })
}
