import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE audit_entries (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      company_id uuid NOT NULL REFERENCES companies,
      user_id uuid NOT NULL REFERENCES users,
      user_name text NOT NULL,
      kind text NOT NULL,
      action text NOT NULL CHECK (action IN ('created', 'updated', 'removed')),
      subject_id uuid NOT NULL,
      subject_name text NOT NULL,
      changes jsonb NOT NULL,
      at timestamptz NOT NULL
    );
    CREATE INDEX ON audit_entries (company_id, id);
  `.execute(db)
}
