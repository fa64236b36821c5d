import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE import_jobs (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL REFERENCES companies,
      user_id uuid NOT NULL REFERENCES users,
      user_name text NOT NULL,
      file_name text NOT NULL,
      created integer NOT NULL,
      updated integer NOT NULL,
      rejected integer NOT NULL,
      errors jsonb NOT NULL,
      at timestamptz NOT NULL
    );
    CREATE INDEX ON import_jobs (company_id, at, id);
  `.execute(db)
}
