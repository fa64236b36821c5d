import type { OrderSummary } from "@matula/domain/orders/schemas"
import {
  findRatingRefusal,
  type RatingRefusal,
} from "@matula/domain/ratings/findRatingRefusal"

import { useCurrentUser } from "./useCurrentUser"
import { useRoleInCompany } from "./useRoleInCompany"

/** Returns why the user cannot rate `order`, or null when they can. */
export function useRatingRefusal(order: OrderSummary): RatingRefusal | null {
  const { id } = useCurrentUser()
  const role = useRoleInCompany(order.companyId)
  return role ? findRatingRefusal(order, { id, role }) : "not_order_author"
}
