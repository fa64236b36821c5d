import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Pads each number to 10 digits, so that "Equipe 2" precedes "Equipe 10".
    CREATE FUNCTION to_sort_key(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN regexp_replace(
      regexp_replace(to_search_key(value), '([0-9]+)', '000000000\\1', 'g'),
      '0*([0-9]{10,})', '\\1', 'g'
    );

    ALTER TABLE fronts ADD sort_key text COLLATE "C" NOT NULL
      GENERATED ALWAYS AS (to_sort_key(name)) STORED;
    ALTER TABLE teams ADD sort_key text COLLATE "C" NOT NULL
      GENERATED ALWAYS AS (to_sort_key(name)) STORED;
    ALTER TABLE suppliers ADD sort_key text COLLATE "C" NOT NULL
      GENERATED ALWAYS AS (to_sort_key(name)) STORED;
  `.execute(db)
}
