import { hash } from "node:crypto"

import {
  type Compilable,
  type CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  sql,
} from "kysely"
import type pg from "pg"

import type { Database } from "./createDatabase"

// Kysely has no named statements, so a comment carries the request to the pool.
const PREPARE_COMMENT = "/* prepare */"

/**
 * PostgreSQL plans a statement that starts with this once per connection. Use
 * it only where one plan suits every parameter value, such as lookups by key.
 */
export const prepareMarker = sql.raw(PREPARE_COMMENT)

/**
 * Compiles a query once and runs it as a prepared statement. The query refers
 * to its parameters as $1, $2 and so on, and has no other values.
 */
export function prepareQuery<Row>(
  buildQuery: (db: Database) => Compilable<Row>
): (db: Database, parameters: unknown[]) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined
  return async (db, parameters) => {
    query ??= buildQuery(db).compile()
    const { rows } = await db.executeQuery<Row>({
      ...query,
      sql: PREPARE_COMMENT + query.sql,
      parameters,
    })
    return rows
  }
}

function nameMarkedStatements(client: pg.PoolClient): PostgresPoolClient {
  function query(
    statement: string | pg.Submittable,
    values?: unknown[]
  ): unknown {
    if (typeof statement !== "string") {
      return client.query(statement)
    }
    const name = statement.startsWith(PREPARE_COMMENT)
      ? hash("sha1", statement)
      : undefined
    // With the promise form of `query`, every result survives into V8's old
    // generation, and a long export grows the heap by about 100 MB.
    return new Promise((resolve, reject) => {
      client.query({ name, text: statement, values }, (error, result) =>
        error ? reject(error) : resolve(result)
      )
    })
  }
  return {
    query: query as PostgresPoolClient["query"],
    release: client.release,
  }
}

/** Adapts `pool` for Kysely, so that marked statements are prepared. */
export function enablePreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => nameMarkedStatements(await pool.connect()),
    end: () => pool.end(),
  }
}
