import type { Role } from "../access/roles"
import type { OrderStatus } from "./enums"

/** A status that a user can set. An order is pending only at creation. */
export type TargetStatus = Exclude<OrderStatus, "pending">

type Transition = {
  fromStatus: OrderStatus
  toStatus: TargetStatus
  role: Role
}

const TRANSITIONS: Transition[] = [
  { fromStatus: "pending", toStatus: "preparing", role: "restaurant" },
  { fromStatus: "preparing", toStatus: "ready", role: "restaurant" },
  { fromStatus: "ready", toStatus: "picked_up", role: "supervisor" },
  { fromStatus: "pending", toStatus: "cancelled", role: "supervisor" },
]

export const STATUSES_BEFORE_READY: OrderStatus[] = ["pending", "preparing"]

export const UNFINISHED_STATUSES: OrderStatus[] = [
  "pending",
  "preparing",
  "ready",
]

export function canSetStatus(role: Role, toStatus: OrderStatus): boolean {
  return TRANSITIONS.some(
    (transition) => transition.role === role && transition.toStatus === toStatus
  )
}

/** Returns the one status, if any, that `role` may set from `fromStatus`. */
export function getNextStatus(
  role: Role,
  fromStatus: OrderStatus
): TargetStatus | undefined {
  return TRANSITIONS.find(
    (transition) =>
      transition.role === role && transition.fromStatus === fromStatus
  )?.toStatus
}

export function isCancellationReasonRequired(
  serviceDate: string,
  today: string
): boolean {
  return serviceDate < today
}
