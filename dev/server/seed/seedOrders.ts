import { randomUUID } from "node:crypto"

import type { OrderStatus, OrderType } from "@matula/domain/orders/enums"
import { getToday } from "@matula/domain/time/localTime"
import { parseISO } from "date-fns"

import type { Database } from "../../../server/src/database/createDatabase"
import { changeOrderStatus } from "../../../server/src/orders/changeOrderStatus"
import { submitOrder } from "../../../server/src/orders/submitOrder"
import { type OrderPlan, planOrderTimeline } from "./planOrderTimeline"
import { generateChance, generateInteger } from "./random"
import type { SeededTeam } from "./seedCompanies"

const NOTES = [
  "Duas marmitas sem carne.",
  "Mandar talheres descartáveis.",
  "Café sem açúcar em uma das garrafas.",
]

async function seedOrder(
  db: Database,
  team: SeededTeam,
  plan: OrderPlan,
  now: Date
): Promise<void> {
  const { submittedAt, steps } = planOrderTimeline(plan, now)
  const submission = {
    draftId: randomUUID(),
    teamId: team.id,
    type: plan.type,
    serviceDate: plan.serviceDate,
    employeeIds: team.employeeIds.filter(
      (_, index) => index === 0 || generateChance(88)
    ),
    note: NOTES[generateInteger(0, 15)] ?? null,
  }
  let { order } = await submitOrder(
    db,
    team.supervisor,
    submission,
    submittedAt
  )
  for (const { role, toStatus, at } of steps) {
    const reason =
      toStatus === "cancelled" ? "Chuva forte: a equipe não saiu." : null
    const change = { expectedStatus: order.status, toStatus, reason }
    order = await changeOrderStatus(db, team[role], order.id, change, {
      now: () => at,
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
