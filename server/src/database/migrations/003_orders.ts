import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE order_counters (
      company_id uuid PRIMARY KEY REFERENCES companies,
      last_order_number integer NOT NULL DEFAULT 0
    );

    -- Prices (integer cents) and ice settings are frozen at submit.
    CREATE TABLE orders (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL,
      order_number integer NOT NULL,
      draft_id uuid NOT NULL,
      front_id uuid NOT NULL,
      team_id uuid NOT NULL,
      supplier_id uuid NOT NULL,
      type text NOT NULL CHECK (type IN ('field', 'office', 'lodging', 'dinner')),
      service_date date NOT NULL,
      requested_time time NOT NULL,
      note text,
      status text NOT NULL CHECK (
        status IN ('pending', 'preparing', 'ready', 'picked_up', 'cancelled')
      ),
      ready_delay_minutes integer,
      coffee_qty integer NOT NULL,
      lunch_qty integer NOT NULL,
      dinner_qty integer NOT NULL,
      ice_liters numeric(9, 3) NOT NULL,
      ice_bottles integer NOT NULL,
      ice_liters_per_person numeric(6, 3) NOT NULL,
      bottle_liters numeric(6, 3) NOT NULL,
      price_coffee integer NOT NULL,
      price_lunch integer NOT NULL,
      price_dinner integer NOT NULL,
      total_cents integer NOT NULL,
      created_by uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      UNIQUE (company_id, id),
      UNIQUE (company_id, order_number),
      CONSTRAINT orders_draft_unique UNIQUE (created_by, draft_id),
      FOREIGN KEY (company_id, front_id) REFERENCES fronts (company_id, id),
      FOREIGN KEY (company_id, team_id) REFERENCES teams (company_id, id),
      FOREIGN KEY (company_id, supplier_id) REFERENCES supplier_companies,
      CHECK (
        total_cents = coffee_qty * price_coffee + lunch_qty * price_lunch
          + dinner_qty * price_dinner
      )
    );
    CREATE INDEX ON orders (company_id, service_date, order_number);
    CREATE INDEX ON orders (front_id, service_date, order_number);
    CREATE INDEX ON orders (supplier_id, service_date, order_number);
    CREATE INDEX ON orders (team_id, type, service_date, order_number);
    CREATE INDEX orders_unfinished ON orders (company_id, service_date, order_number)
      WHERE status IN ('pending', 'preparing', 'ready');

    -- service_date and order_type repeat the order's, for the duplicate rule.
    -- Cancelling the order sets is_released. sort_index is alphabetical.
    CREATE TABLE order_people (
      company_id uuid NOT NULL,
      order_id uuid NOT NULL,
      employee_id uuid NOT NULL,
      team_id uuid NOT NULL,
      name_snapshot text NOT NULL,
      registration_snapshot text NOT NULL,
      sort_index smallint NOT NULL,
      service_date date NOT NULL,
      order_type text NOT NULL,
      is_released boolean NOT NULL DEFAULT false,
      PRIMARY KEY (order_id, employee_id),
      FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id),
      FOREIGN KEY (company_id, employee_id) REFERENCES employees (company_id, id),
      FOREIGN KEY (company_id, team_id) REFERENCES teams (company_id, id)
    );
    CREATE UNIQUE INDEX order_people_reservation_unique
      ON order_people (service_date, employee_id, order_type) WHERE NOT is_released;
    CREATE INDEX ON order_people (employee_id, service_date) INCLUDE (order_id);

    CREATE TABLE status_events (
      id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
      company_id uuid NOT NULL,
      order_id uuid NOT NULL,
      from_status text,
      to_status text NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      user_name text NOT NULL,
      user_role text NOT NULL,
      reason text,
      at timestamptz NOT NULL,
      UNIQUE (order_id, to_status),
      FOREIGN KEY (company_id, order_id) REFERENCES orders (company_id, id)
    );
  `.execute(db)
}
