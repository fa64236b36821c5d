import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A trigger publishes access changes, so that the event feed also follows
    -- those that the operator makes in the database console.
    CREATE OR REPLACE FUNCTION publish_access_change() RETURNS trigger
    LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_TABLE_NAME = 'companies' THEN
        PERFORM pg_notify('access_changes', user_id::text)
        FROM memberships WHERE company_id = NEW.id;
      ELSE
        PERFORM pg_notify('access_changes', coalesce(OLD.user_id, NEW.user_id)::text);
      END IF;
      RETURN NULL;
    END $$;

    CREATE OR REPLACE TRIGGER publish_access_change
      AFTER UPDATE ON companies
      FOR EACH ROW EXECUTE FUNCTION publish_access_change();
    CREATE OR REPLACE TRIGGER publish_access_change
      AFTER INSERT OR UPDATE OR DELETE ON memberships
      FOR EACH ROW EXECUTE FUNCTION publish_access_change();
    CREATE OR REPLACE TRIGGER publish_access_change
      AFTER DELETE ON sessions
      FOR EACH ROW EXECUTE FUNCTION publish_access_change();
  `.execute(db)
}
