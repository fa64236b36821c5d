import type { OrderStatus } from "@matula/domain/orders/enums"

type StatusStep = { role: "supervisor" | "restaurant"; toStatus: OrderStatus }

const DELIVERY_STEPS: StatusStep[] = [
  { role: "restaurant", toStatus: "preparing" },
  { role: "restaurant", toStatus: "ready" },
  { role: "supervisor", toStatus: "picked_up" },
]

/** The status changes that take a pending order to `status`. */
export function listStatusSteps(status: OrderStatus): StatusStep[] {
  if (status === "cancelled") {
    return [{ role: "supervisor", toStatus: "cancelled" }]
  }
  const lastIndex = DELIVERY_STEPS.findIndex((step) => step.toStatus === status)
  return DELIVERY_STEPS.slice(0, lastIndex + 1)
}
