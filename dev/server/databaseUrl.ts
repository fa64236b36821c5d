import dotenv from "dotenv"

const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/matula_dev"

/** Reads DATABASE_URL from the environment or `.env`. */
export function getDevDatabaseUrl(): string {
  dotenv.config({ quiet: true })
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL
}

/** Returns the URL of another database on the development server. */
export function getSiblingDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl())
  url.pathname = databaseName
  return url.toString()
}
