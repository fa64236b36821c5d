import { formatDateTime } from "@matula/domain/format/dates"
import type { Rating } from "@matula/domain/ratings/schemas"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Tag } from "components/display/Tag"
import { Text } from "components/display/Text"
import CircleCheck from "lucide-react-native/icons/circle-check"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import { CriterionResults } from "./CriterionResults"
import { RatingPhotos } from "./RatingPhotos"

type RatingCardProps = { rating: Rating; heading?: ReactNode; isNew?: boolean }

export function RatingCard({
  rating,
  heading,
  isNew = false,
}: RatingCardProps): ReactElement {
  const { t } = useTranslation()
  const { criteria, order } = rating
  const nonCompliantCount = criteria.filter(
    ({ compliant }) => !compliant
  ).length
  const hasComments = criteria.some(({ comment }) => comment !== null)

  return (
    <Card
      role="article"
      aria-label={t("ratings.card.label", { orderNumber: order.orderNumber })}
      variant="outlined"
      style={layout.stack}
    >
      {heading}
      <View style={layout.wrappingRow}>
        <Tag
          tone={nonCompliantCount > 0 ? "error" : "success"}
          icon={nonCompliantCount > 0 ? TriangleAlert : CircleCheck}
          label={t("ratings.card.result", { count: nonCompliantCount })}
        />
        {isNew && <Tag tone="info" label={t("ratings.card.new")} />}
      </View>
      {(nonCompliantCount > 0 || hasComments) && (
        <CriterionResults criteria={criteria} />
      )}
      {rating.note !== null && (
        <Card>
          <Text>{rating.note}</Text>
        </Card>
      )}
      {rating.photos.length > 0 && <RatingPhotos rating={rating} />}
      <Caption>
        {joinDetails(
          truncateName(rating.userName),
          formatDateTime(rating.createdAt)
        )}
      </Caption>
    </Card>
  )
}
