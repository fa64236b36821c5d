import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- One row for each recipient, so that a refused address does not repeat the
    -- message to the others.
    CREATE TABLE order_reminders (
      company_id uuid NOT NULL,
      order_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      sent_at timestamptz NOT NULL,
      PRIMARY KEY (order_id, user_id),
      FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id)
    );
  `.execute(db)
}
