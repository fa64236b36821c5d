import type { OrderSummary } from "@matula/domain/orders/schemas"
import { ratingErrors } from "@matula/domain/ratings/errors"
import { Notice } from "components/feedback/Notice"
import { ScrollBody } from "components/layout/ScrollBody"
import { OrderRatingSection } from "components/ratings/OrderRatingSection"
import { useRatingRefusal } from "hooks/useRatingRefusal"
import { type ReactNode, useEffect } from "react"
import { useAppDispatch } from "store/hooks"
import { deleteRatingDraft } from "store/ratingDrafts/slice"

type RatingGuardProps = { order: OrderSummary; children: ReactNode }

/** Renders `children` while the user can rate `order`, or else the reason. */
export function RatingGuard({ order, children }: RatingGuardProps): ReactNode {
  const dispatch = useAppDispatch()
  const refusal = useRatingRefusal(order)

  // The rating of a request whose response was lost arrives with the order.
  useEffect(() => {
    if (refusal === "order_already_rated") {
      dispatch(deleteRatingDraft(order.id))
    }
  }, [dispatch, refusal, order.id])

  if (!refusal) {
    return children
  }
  return (
    <ScrollBody>
      <Notice
        tone={refusal === "order_already_rated" ? "success" : "info"}
        message={ratingErrors[refusal].formatMessage({ orderId: order.id })}
      />
      <OrderRatingSection order={order} />
    </ScrollBody>
  )
}
