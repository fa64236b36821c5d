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
      -- Milliseconds, the precision of a page's cursor.
      at timestamptz(3) NOT NULL,
      search_key text COLLATE "C" NOT NULL GENERATED ALWAYS AS (
        to_search_key(
          subject_name || ' ' || user_name || ' '
            || jsonb_path_query_array(changes, '$[*].* ? (@ != null)')::text
        )
      ) STORED
    );
    CREATE INDEX ON audit_entries (company_id, at, id);
  `.execute(db)
}
