import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { ScrollBody } from "components/layout/ScrollBody"
import { StackScreen } from "components/layout/StackScreen"
import { RatingCard } from "components/ratings/RatingCard"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetRatingQuery } from "services/api/ratings"

import { PhotoViewer } from "./components/PhotoViewer"

export function RatingPhotosScreen({
  route: { params },
}: StaticScreenProps<{ orderId: string; mediaId: string }>): ReactElement {
  const { t } = useTranslation()
  const query = useGetRatingQuery(params.orderId)
  const photos = query.currentData?.photos ?? []
  const index = photos.findIndex(({ mediaId }) => mediaId === params.mediaId)

  if (query.currentData && index >= 0) {
    return <PhotoViewer rating={query.currentData} initialIndex={index} />
  }
  // Opened by URL: the rating is loading, was refused, or lacks that photo.
  return (
    <StackScreen title={t("ratings.viewer.title")}>
      <QueryContent query={query}>
        {(rating) => (
          <ScrollBody>
            <RatingCard rating={rating} />
          </ScrollBody>
        )}
      </QueryContent>
    </StackScreen>
  )
}
