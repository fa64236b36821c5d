import type { OrderStatus, OrderType } from "@matula/domain/orders/enums"
import type { Order } from "@matula/domain/orders/schemas"
import { addCalendarDays } from "@matula/domain/time/calendar"
import { addMinutes, max, parseISO, subMinutes } from "date-fns"

import { listStatusSteps } from "../../../server/src/testing/listStatusSteps"
import { generateInteger } from "./random"

export type OrderPlan = Pick<Order, "type" | "serviceDate" | "status">

type OrderTimeline = {
  submittedAt: Date
  steps: (ReturnType<typeof listStatusSteps>[number] & { at: Date })[]
}

const SUBMIT_TIMES: Record<OrderType, string> = {
  field: "05:15",
  office: "10:15",
  lodging: "04:15",
  dinner: "17:15",
}
const ADVANCE_SUBMIT_TIME = "19:30"

/** The minimum and maximum minutes that an order stays in the previous status. */
const STEP_MINUTES: Record<OrderStatus, [number, number]> = {
  pending: [0, 20],
  preparing: [2, 12],
  ready: [35, 62],
  picked_up: [5, 20],
  cancelled: [2, 10],
}

function generateSubmitInstant(date: string, time: string): Date {
  const earliest = parseISO(`${date}T${time}-03:00`)
  return addMinutes(earliest, generateInteger(...STEP_MINUTES.pending))
}

/** Times the steps to `status`, and omits those that come after `now`. */
export function planOrderTimeline(
  { type, serviceDate, status }: OrderPlan,
  now: Date
): OrderTimeline {
  const usualInstant = generateSubmitInstant(serviceDate, SUBMIT_TIMES[type])
  if (usualInstant > now) {
    const previousDate = addCalendarDays(serviceDate, -1)
    const submittedAt = generateSubmitInstant(previousDate, ADVANCE_SUBMIT_TIME)
    return { submittedAt, steps: [] }
  }

  let totalMinutes = 0
  const steps = listStatusSteps(status).map((step) => {
    totalMinutes += generateInteger(...STEP_MINUTES[step.toStatus])
    return { ...step, offsetMinutes: totalMinutes }
  })
  // An unfinished order is recent, so that it is not overdue by hours.
  const isFinished = status === "picked_up" || status === "cancelled"
  const submittedAt = isFinished
    ? usualInstant
    : max([usualInstant, subMinutes(now, totalMinutes + generateInteger(1, 6))])

  return {
    submittedAt,
    steps: steps
      .map(({ offsetMinutes, ...step }) => ({
        ...step,
        at: addMinutes(submittedAt, offsetMinutes),
      }))
      .filter(({ at }) => at <= now),
  }
}
