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
      created_at timestamptz NOT NULL,
      FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id)
    );
  `.execute(db)
}
