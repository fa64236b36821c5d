import { hasPermission } from "../access/permissions"
import type { Role } from "../access/roles"
import type { OrderSummary } from "../orders/schemas"
import type { ratingErrors } from "./errors"

export type RatingRefusal = keyof typeof ratingErrors

/** Returns why `user` cannot rate `order`, or null when they can. */
export function findRatingRefusal(
  order: Pick<OrderSummary, "createdBy" | "status" | "hasRating">,
  user: { id: string; role: Role }
): RatingRefusal | null {
  if (!hasPermission(user.role, "rateOrders") || order.createdBy !== user.id) {
    return "not_order_author"
  }
  if (order.status !== "picked_up") {
    return "order_not_picked_up"
  }
  return order.hasRating ? "order_already_rated" : null
}
