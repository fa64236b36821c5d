import type { Order } from "@matula/domain/orders/schemas"
import type { ReactElement } from "react"

export function OrderRatingSection(_props: {
  order: Order
}): ReactElement | null {
  return null
}
