import { CRITERION_CODES } from "@matula/domain/ratings/criteria"
import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetOrderQuery } from "services/api/orders"
import { useAppSelector } from "store/hooks"
import { selectRatingDraft } from "store/ratingDrafts/slice"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"

import { useUnratedOrders } from "../useUnratedOrders"
import { RatingForm } from "./components/RatingForm"
import { RatingGuard } from "./components/RatingGuard"

export function RateMealScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation()
  const { orderId } = route.params
  const query = useGetOrderQuery(orderId)
  const { recentOrders } = useUnratedOrders()
  // The list's copy of the order opens the form at once, and without a signal.
  const loadedOrder =
    query.currentData ?? recentOrders.find(({ id }) => id === orderId)
  const answerCount = useAppSelector(
    (state) => Object.keys(selectRatingDraft(state, orderId).answers).length
  )
  const total = CRITERION_CODES.length

  return (
    <StackScreen
      title={t("ratings.rate")}
      subtitle={
        loadedOrder &&
        joinDetails(
          t("orders.detailTitle", { orderNumber: loadedOrder.orderNumber }),
          !loadedOrder.hasRating &&
            preventLineBreaks(
              t("ratings.form.progress", { answerCount, total })
            )
        )
      }
    >
      <QueryContent query={{ ...query, currentData: loadedOrder }}>
        {(order) => (
          <RatingGuard order={order}>
            <RatingForm orderId={order.id} />
          </RatingGuard>
        )}
      </QueryContent>
    </StackScreen>
  )
}
