import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Removes case and accents. Keys use the "C" collation, so the sort order
    -- does not depend on the cluster's locale.
    CREATE FUNCTION to_search_key(value text) RETURNS text
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN lower(regexp_replace(normalize(value, NFD), '[\\u0300-\\u036f]', '', 'g'));

    CREATE TABLE companies (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
      tax_id text NOT NULL UNIQUE,
      active boolean NOT NULL DEFAULT true,
      created_at timestamptz NOT NULL DEFAULT now()
    );

    -- Prices are integer cents.
    CREATE TABLE settings (
      company_id uuid PRIMARY KEY REFERENCES companies,
      price_coffee integer CHECK (price_coffee >= 0),
      price_lunch integer CHECK (price_lunch >= 0),
      price_dinner integer CHECK (price_dinner >= 0),
      ice_liters_per_person numeric(6, 3) NOT NULL DEFAULT 1.5
        CHECK (ice_liters_per_person >= 0),
      bottle_liters numeric(6, 3) NOT NULL DEFAULT 5 CHECK (bottle_liters > 0),
      ice_order_types text[] NOT NULL DEFAULT '{field}',
      meals_by_type jsonb NOT NULL DEFAULT '{
        "field": ["coffee", "lunch"], "office": ["lunch"],
        "lodging": ["coffee"], "dinner": ["dinner"]
      }',
      requested_time_by_type jsonb NOT NULL DEFAULT '{
        "field": "06:30", "office": "11:30", "lodging": "05:30", "dinner": "18:30"
      }',
      CHECK (num_nulls(price_coffee, price_lunch, price_dinner) IN (0, 3))
    );

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL,
      -- The identifier that sign-in looks up.
      auth_id text NOT NULL UNIQUE GENERATED ALWAYS AS (lower(email)) STORED,
      name text NOT NULL
    );

    CREATE TABLE fronts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL REFERENCES companies,
      name text NOT NULL,
      search_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (to_search_key(name)) STORED,
      kind text NOT NULL CHECK (kind IN ('external', 'internal')),
      active boolean NOT NULL DEFAULT true,
      UNIQUE (company_id, id),
      CONSTRAINT fronts_name_unique UNIQUE (company_id, search_key)
    );

    CREATE TABLE suppliers (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      search_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (to_search_key(name)) STORED
    );

    CREATE TABLE supplier_companies (
      company_id uuid NOT NULL REFERENCES companies,
      supplier_id uuid NOT NULL REFERENCES suppliers,
      front_ids uuid[] NOT NULL DEFAULT '{}',
      phone text,
      price_coffee integer CHECK (price_coffee >= 0),
      price_lunch integer CHECK (price_lunch >= 0),
      price_dinner integer CHECK (price_dinner >= 0),
      active boolean NOT NULL DEFAULT true,
      PRIMARY KEY (company_id, supplier_id)
    );
    CREATE INDEX ON supplier_companies (supplier_id);

    CREATE TABLE memberships (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL REFERENCES companies,
      user_id uuid NOT NULL REFERENCES users,
      name text NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
      search_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (to_search_key(name)) STORED,
      role text NOT NULL CHECK (
        role IN ('supervisor', 'admin', 'management', 'restaurant', 'spectator')
      ),
      front_ids uuid[] NOT NULL DEFAULT '{}',
      supplier_id uuid,
      CONSTRAINT memberships_user_unique UNIQUE (company_id, user_id),
      FOREIGN KEY (company_id, supplier_id) REFERENCES supplier_companies,
      CHECK ((role = 'restaurant') = (supplier_id IS NOT NULL)),
      CHECK (role <> 'admin' OR front_ids = '{}')
    );
    CREATE INDEX ON memberships (user_id);

    CREATE TABLE teams (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL,
      front_id uuid NOT NULL,
      name text NOT NULL,
      search_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (to_search_key(name)) STORED,
      supervisor_user_id uuid,
      active boolean NOT NULL DEFAULT true,
      UNIQUE (company_id, id),
      CONSTRAINT teams_name_unique UNIQUE (company_id, search_key),
      FOREIGN KEY (company_id, front_id) REFERENCES fronts (company_id, id),
      FOREIGN KEY (company_id, supervisor_user_id)
        REFERENCES memberships (company_id, user_id)
        ON DELETE SET NULL (supervisor_user_id)
    );

    CREATE TABLE employees (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      company_id uuid NOT NULL,
      team_id uuid NOT NULL,
      full_name text NOT NULL,
      registration text NOT NULL,
      search_key text COLLATE "C" NOT NULL
        GENERATED ALWAYS AS (to_search_key(full_name || ' ' || registration)) STORED,
      active boolean NOT NULL DEFAULT true,
      UNIQUE (company_id, id),
      CONSTRAINT employees_registration_unique UNIQUE (company_id, registration),
      FOREIGN KEY (company_id, team_id) REFERENCES teams (company_id, id)
    );
    CREATE INDEX ON employees (company_id, search_key, id);
    CREATE INDEX ON employees (team_id);

    -- An array column cannot have a foreign key, so this trigger enforces one.
    CREATE FUNCTION check_front_ids() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF NOT NEW.front_ids <@ ARRAY(
        SELECT id FROM fronts WHERE company_id = NEW.company_id
      ) THEN
        RAISE foreign_key_violation USING MESSAGE = format(
          'front_ids %s must belong to company %s', NEW.front_ids, NEW.company_id
        );
      END IF;
      RETURN NEW;
    END $$;

    CREATE TRIGGER check_front_ids BEFORE INSERT OR UPDATE ON memberships
      FOR EACH ROW EXECUTE FUNCTION check_front_ids();
    CREATE TRIGGER check_front_ids BEFORE INSERT OR UPDATE ON supplier_companies
      FOR EACH ROW EXECUTE FUNCTION check_front_ids();
  `.execute(db)
}
