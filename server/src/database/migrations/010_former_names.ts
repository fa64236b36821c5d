import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Past orders show the name and registration of their time. Order search
    -- reads these rows to match them, instead of every row of order_people.
    CREATE TABLE former_names (
      company_id uuid NOT NULL,
      employee_id uuid NOT NULL,
      registration text NOT NULL,
      search_key text COLLATE "C" NOT NULL,
      PRIMARY KEY (company_id, employee_id, search_key),
      FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id)
    );

    CREATE FUNCTION record_former_name() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO former_names
        SELECT OLD.company_id, OLD.id, OLD.registration, OLD.search_key
        WHERE EXISTS (SELECT FROM order_people WHERE employee_id = OLD.id)
        ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;

    CREATE TRIGGER record_former_name AFTER UPDATE ON employees FOR EACH ROW
      WHEN (OLD.search_key <> NEW.search_key)
      EXECUTE FUNCTION record_former_name();
  `.execute(db)
}
