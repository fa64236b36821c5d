import type { Rating } from "@matula/domain/ratings/schemas"
import { EmptyState } from "components/feedback/EmptyState"
import { PagedList } from "components/lists/PagedList"
import Star from "lucide-react-native/icons/star"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import {
  type RatingFilters,
  useListRatingsInfiniteQuery,
} from "services/api/ratings"
import { spacing } from "styles/tokens"

import { RatedOrderHeading } from "./RatedOrderHeading"
import { RatingCard } from "./RatingCard"

type RatingListProps = {
  /** Selects the text of the empty state. */
  listName: "all" | "nonCompliant" | "sent"
  filters: RatingFilters
  /** Scrolls with the list. */
  header?: ReactElement
  newRatings?: Rating[]
}

export function RatingList({
  listName,
  filters,
  header,
  newRatings = [],
}: RatingListProps): ReactElement {
  const { t } = useTranslation()
  const query = useListRatingsInfiniteQuery(filters)
  return (
    <PagedList
      query={query}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.item}
      renderItem={(rating) => (
        <View style={styles.item}>
          <RatingCard
            rating={rating}
            heading={<RatedOrderHeading rating={rating} />}
            isNew={newRatings.some(({ id }) => id === rating.id)}
          />
        </View>
      )}
      emptyState={
        <EmptyState
          icon={Star}
          title={t(`ratings.empty.${listName}Title`)}
          message={t(`ratings.empty.${listName}`)}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  item: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
})
