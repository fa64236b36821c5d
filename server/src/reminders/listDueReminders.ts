import type { Order } from "@matula/domain/orders/schemas"
import { toLocalDateTime } from "@matula/domain/time/localTime"
import { subMinutes } from "date-fns/subMinutes"
import { sql } from "kysely"

import type { Condition } from "../database/conditions"
import type { Database } from "../database/createDatabase"

export const REMINDER_DELAY_MINUTES = 10

export type PendingOrder = Pick<
  Order,
  | "id"
  | "orderNumber"
  | "companyId"
  | "companyName"
  | "frontName"
  | "serviceDate"
  | "requestedTime"
  | "coffeeQty"
  | "lunchQty"
  | "dinnerQty"
>

export type Reminder = { userId: string; email: string; orders: PendingOrder[] }

/** The SQL form of `coversFront`. */
const membershipCoversOrder: Condition = sql`(
  memberships.front_ids = '{}' OR orders.front_id = ANY(memberships.front_ids)
)`

function matchRequestedWithinOneHour(now: Date): Condition {
  const { date, time } = toLocalDateTime(now)
  return sql`
    (orders.service_date + orders.requested_time) - (${date}::date + ${time}::time)
      BETWEEN interval '-1 hour' AND interval '1 hour'`
}

/** For each restaurant user, the pending orders not yet e-mailed to them. */
export async function listDueReminders(
  db: Database,
  now: Date
): Promise<Reminder[]> {
  const rows = await db
    .selectFrom("orders")
    .innerJoin("companies", "companies.id", "orders.companyId")
    .innerJoin("fronts", "fronts.id", "orders.frontId")
    .innerJoin("memberships", (join) =>
      join
        .onRef("memberships.companyId", "=", "orders.companyId")
        .onRef("memberships.supplierId", "=", "orders.supplierId")
        .on(membershipCoversOrder)
    )
    .innerJoin("users", "users.id", "memberships.userId")
    .select([
      "memberships.userId",
      "users.email",
      "orders.id",
      "orders.orderNumber",
      "orders.companyId",
      "companies.name as companyName",
      "fronts.name as frontName",
      "orders.serviceDate",
      "orders.requestedTime",
      "orders.coffeeQty",
      "orders.lunchQty",
      "orders.dinnerQty",
    ])
    // A literal lets PostgreSQL use the partial index of unfinished orders.
    .where("orders.status", "=", sql.lit("pending"))
    .where("orders.createdAt", "<=", subMinutes(now, REMINDER_DELAY_MINUTES))
    .where(matchRequestedWithinOneHour(now))
    .where("companies.active", "is", true)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom("orderReminders")
            .whereRef("orderReminders.orderId", "=", "orders.id")
            .whereRef("orderReminders.userId", "=", "users.id")
        )
      )
    )
    .orderBy("orders.serviceDate")
    .orderBy("orders.requestedTime")
    .orderBy("orders.companyId")
    .orderBy("orders.orderNumber")
    .execute()

  const remindersByUser = new Map<string, Reminder>()
  for (const { userId, email, ...order } of rows) {
    const orders = remindersByUser.get(userId)?.orders ?? []
    remindersByUser.set(userId, { userId, email, orders: [...orders, order] })
  }
  return [...remindersByUser.values()]
}
