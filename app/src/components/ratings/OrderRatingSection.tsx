import type { OrderSummary } from "@matula/domain/orders/schemas"
import { SectionTitle } from "components/display/SectionTitle"
import { SectionContent } from "components/feedback/SectionContent"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetRatingQuery } from "services/api/ratings"

import { RatingCard } from "./RatingCard"

/** Renders nothing until the order is rated. */
export function OrderRatingSection({
  order,
}: {
  order: OrderSummary
}): ReactElement | null {
  const { t } = useTranslation()
  const query = useGetRatingQuery(order.id, { skip: !order.hasRating })
  if (!order.hasRating) {
    return null
  }
  return (
    <SectionContent query={query}>
      {(rating) => (
        <RatingCard
          rating={rating}
          heading={<SectionTitle title={t("ratings.sectionTitle")} />}
        />
      )}
    </SectionContent>
  )
}
