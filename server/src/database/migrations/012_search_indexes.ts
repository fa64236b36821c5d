import { type Kysely, sql } from "kysely"

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each of an employee's rows is on a different page of the table. With these
    -- columns, order search and the meal history read only the index.
    CREATE INDEX order_people_by_employee ON order_people (employee_id, service_date)
      INCLUDE (order_id, team_id, order_type);
    DROP INDEX order_people_employee_id_service_date_order_id_idx;

    CREATE INDEX orders_by_team ON orders (team_id, service_date, order_number);
    CREATE INDEX orders_not_picked_up ON orders (company_id, service_date, order_number)
      INCLUDE (id, status) WHERE status <> 'picked_up';
  `.execute(db)
}
