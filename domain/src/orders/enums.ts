export const MEALS = ["coffee", "lunch", "dinner"] as const
export type Meal = (typeof MEALS)[number]

export const ORDER_TYPES = ["field", "office", "lodging", "dinner"] as const
export type OrderType = (typeof ORDER_TYPES)[number]

export const ORDER_STATUSES = [
  "pending",
  "preparing",
  "ready",
  "picked_up",
  "cancelled",
] as const
export type OrderStatus = (typeof ORDER_STATUSES)[number]
