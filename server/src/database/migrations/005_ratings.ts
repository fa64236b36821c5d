import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE ratings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL,
      order_id uuid NOT NULL UNIQUE,
      user_id uuid NOT NULL REFERENCES users,
      criteria jsonb NOT NULL CHECK (jsonb_array_length(criteria) = 6),
      note text,
      -- Milliseconds, as in the page cursor.
      created_at timestamptz(3) NOT NULL,
      UNIQUE (company_id, user_id, id),
      FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id)
    );
    CREATE INDEX ON ratings (company_id, created_at, id);

    -- An upload belongs to its user until a rating attaches it, which clears
    -- expires_at. Both images are JPEG, so PostgreSQL need not compress them.
    CREATE TABLE media (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users,
      photo bytea NOT NULL,
      thumbnail bytea NOT NULL,
      width integer NOT NULL,
      height integer NOT NULL,
      expires_at timestamptz,
      UNIQUE (user_id, id)
    );
    ALTER TABLE media
      ALTER photo SET STORAGE EXTERNAL, ALTER thumbnail SET STORAGE EXTERNAL;
    CREATE INDEX media_unattached ON media (user_id) WHERE expires_at IS NOT NULL;

    -- user_id is in both foreign keys: a rating holds only its author's uploads.
    CREATE TABLE rating_photos (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL,
      user_id uuid NOT NULL,
      rating_id uuid NOT NULL,
      media_id uuid NOT NULL UNIQUE,
      sort_index smallint NOT NULL CHECK (sort_index BETWEEN 0 AND 5),
      UNIQUE (rating_id, sort_index),
      FOREIGN KEY (company_id, user_id, rating_id)
        REFERENCES ratings (company_id, user_id, id),
      FOREIGN KEY (user_id, media_id) REFERENCES media (user_id, id)
    );
  `.execute(db)
}
