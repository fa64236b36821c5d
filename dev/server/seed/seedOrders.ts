import { randomUUID } from "node:crypto"

import type { OrderStatus, OrderType } from "@matula/domain/orders/enums"
import type { Order } from "@matula/domain/orders/schemas"
import { getToday } from "@matula/domain/time/localTime"
import { addMinutes, clamp, min, parseISO } from "date-fns"

import type { Database } from "../../../server/src/database/createDatabase"
import { changeOrderStatus } from "../../../server/src/orders/changeOrderStatus"
import { submitOrder } from "../../../server/src/orders/submitOrder"
import { listStatusSteps } from "../../../server/src/testing/listStatusSteps"
import { generateChance, generateInteger } from "./random"
import type { SeededTeam } from "./seedCompanies"

const SUBMIT_TIMES: Record<OrderType, string> = {
  field: "05:15",
  office: "10:15",
  lodging: "04:15",
  dinner: "17:15",
}

/** The least and the most minutes since the previous step. */
const STEP_MINUTES: Record<OrderStatus, [number, number]> = {
  pending: [0, 20],
  preparing: [2, 12],
  ready: [35, 62],
  picked_up: [5, 20],
  cancelled: [2, 10],
}

const NOTES = [
  "Duas marmitas sem carne.",
  "Mandar talheres descartáveis.",
  "Café sem açúcar em uma das garrafas.",
]

async function seedOrder(
  db: Database,
  team: SeededTeam,
  { type, serviceDate, status }: Pick<Order, "type" | "serviceDate" | "status">,
  now: Date
): Promise<void> {
  // Today's orders stay between midnight and `now`, whatever the hour.
  const midnight = parseISO(`${serviceDate}T00:00-03:00`)
  const usualTime = parseISO(`${serviceDate}T${SUBMIT_TIMES[type]}-03:00`)
  let instant = min([usualTime, addMinutes(now, -110)])

  function advanceInstant(toStatus: OrderStatus): Date {
    instant = addMinutes(instant, generateInteger(...STEP_MINUTES[toStatus]))
    return clamp(instant, { start: midnight, end: now })
  }

  const submission = {
    draftId: randomUUID(),
    teamId: team.id,
    type,
    serviceDate,
    employeeIds: team.employeeIds.filter(
      (_, index) => index === 0 || generateChance(88)
    ),
    note: NOTES[generateInteger(0, 15)] ?? null,
  }
  let { order } = await submitOrder(
    db,
    team.supervisor,
    submission,
    advanceInstant("pending")
  )
  for (const { role, toStatus } of listStatusSteps(status)) {
    const reason =
      toStatus === "cancelled" ? "Chuva forte: a equipe não saiu." : null
    const change = { expectedStatus: order.status, toStatus, reason }
    const changedAt = advanceInstant(toStatus)
    order = await changeOrderStatus(db, team[role], order.id, change, {
      now: () => changedAt,
    })
  }
}

function chooseStatus(
  team: SeededTeam,
  type: OrderType,
  serviceDate: string,
  today: string
): OrderStatus | null {
  if (serviceDate === today) {
    return type === "dinner" ? "pending" : team.todayStatus
  }
  const weekday = parseISO(serviceDate).getDay()
  const isDayOff = weekday === 0 || (weekday === 6 && type === "office")
  if (isDayOff) {
    return null
  }
  return generateChance(3) ? "cancelled" : "picked_up"
}

/** Places a team's orders of one date through the server's own operations. */
export async function seedOrders(
  db: Database,
  team: SeededTeam,
  serviceDate: string,
  now: Date
): Promise<void> {
  for (const type of team.orderTypes) {
    const status = chooseStatus(team, type, serviceDate, getToday(now))
    if (status) {
      await seedOrder(db, team, { type, serviceDate, status }, now)
    }
  }
}
