import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE FUNCTION refuse_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      RAISE '% on % is not allowed: history is immutable', TG_OP, TG_TABLE_NAME;
    END $$;

    CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON orders
      EXECUTE FUNCTION refuse_history_change();
    CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON order_people
      EXECUTE FUNCTION refuse_history_change();
    CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON status_events
      EXECUTE FUNCTION refuse_history_change();
    CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE ON audit_entries
      EXECUTE FUNCTION refuse_history_change();

    CREATE TRIGGER refuse_update BEFORE UPDATE ON status_events
      EXECUTE FUNCTION refuse_history_change();
    CREATE TRIGGER refuse_update BEFORE UPDATE ON audit_entries
      EXECUTE FUNCTION refuse_history_change();

    -- Only the columns that follow an unfinished order's status may change.
    CREATE TRIGGER refuse_update BEFORE UPDATE ON orders FOR EACH ROW
      WHEN (
        to_jsonb(OLD) - 'status' - 'ready_delay_minutes'
          <> to_jsonb(NEW) - 'status' - 'ready_delay_minutes'
        OR OLD.status IN ('picked_up', 'cancelled')
        OR (
          OLD.ready_delay_minutes IS NOT NULL
          AND NEW.ready_delay_minutes IS DISTINCT FROM OLD.ready_delay_minutes
        )
      )
      EXECUTE FUNCTION refuse_history_change();
    CREATE TRIGGER refuse_update BEFORE UPDATE ON order_people FOR EACH ROW
      WHEN (
        to_jsonb(OLD) - 'is_released' <> to_jsonb(NEW) - 'is_released'
        OR OLD.is_released
      )
      EXECUTE FUNCTION refuse_history_change();

    -- A released person leaves the duplicate rule and the cost per employee.
    CREATE FUNCTION refuse_release() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF (SELECT status FROM orders WHERE id = NEW.order_id) <> 'cancelled' THEN
        RAISE 'is_released requires a cancelled order: history is immutable';
      END IF;
      RETURN NEW;
    END $$;

    CREATE TRIGGER refuse_release BEFORE UPDATE OF is_released ON order_people
      FOR EACH ROW EXECUTE FUNCTION refuse_release();

    -- Each included meal has one portion per person, so the frozen quantities
    -- fix the number of people.
    CREATE FUNCTION refuse_added_people() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF EXISTS (
        SELECT FROM (SELECT DISTINCT order_id FROM added_people) AS added
        JOIN orders ON orders.id = added.order_id
        WHERE greatest(coffee_qty, lunch_qty, dinner_qty)
          < (SELECT count(*) FROM order_people WHERE order_id = added.order_id)
      ) THEN
        RAISE 'INSERT on order_people of a complete order is not allowed: history is immutable';
      END IF;
      RETURN NULL;
    END $$;

    CREATE TRIGGER refuse_added_people AFTER INSERT ON order_people
      REFERENCING NEW TABLE AS added_people
      EXECUTE FUNCTION refuse_added_people();
  `.execute(db)
}
