import { addHours } from "date-fns/addHours"

import { MAX_DAYS_AHEAD } from "../limits"
import { addCalendarDays } from "../time/calendar"
import { countMinutesBetween, toLocalDateTime } from "../time/localTime"
import type { OrderStatus } from "./enums"
import { STATUSES_BEFORE_READY } from "./status"

type OrderSchedule = { serviceDate: string; requestedTime: string }

export function getLastServiceDate(today: string): string {
  return addCalendarDays(today, MAX_DAYS_AHEAD)
}

/**
 * Returns `configuredTime`, unless it has already passed today: then one hour
 * from `now`, and 23:59 at the latest.
 */
export function getDefaultRequestedTime(
  configuredTime: string,
  serviceDate: string,
  now: Date
): string {
  const current = toLocalDateTime(now)
  if (serviceDate !== current.date || configuredTime >= current.time) {
    return configuredTime
  }
  const inOneHour = toLocalDateTime(addHours(now, 1))
  return inOneHour.date === serviceDate ? inOneHour.time : "23:59"
}

/** Minutes from the requested time to `instant`; negative when early. */
export function calculateDelayMinutes(
  order: OrderSchedule,
  instant: Date
): number {
  return countMinutesBetween(
    { date: order.serviceDate, time: order.requestedTime },
    toLocalDateTime(instant)
  )
}

export function isOverdue(
  order: OrderSchedule & { status: OrderStatus },
  now: Date
): boolean {
  return (
    STATUSES_BEFORE_READY.includes(order.status) &&
    calculateDelayMinutes(order, now) > 0
  )
}
