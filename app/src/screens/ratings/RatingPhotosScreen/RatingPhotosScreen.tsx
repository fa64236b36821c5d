import type { StaticScreenProps } from "@react-navigation/native"
import { EmptyState } from "components/feedback/EmptyState"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import ImageOff from "lucide-react-native/icons/image-off"
import { lazy, type ReactElement, Suspense } from "react"
import { ErrorBoundary } from "react-error-boundary"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGetRatingQuery } from "services/api/ratings"

import { PhotoSpinner } from "./components/PhotoSpinner"
import { styles } from "./styles"

// Keeps the viewer library out of the first web load.
const PhotoViewer = lazy(async () => ({
  default: (await import("./components/PhotoViewer")).PhotoViewer,
}))

export function RatingPhotosScreen({
  route: { params },
}: StaticScreenProps<{ orderId: string; mediaId: string }>): ReactElement {
  const { t } = useTranslation()
  const query = useGetRatingQuery(params.orderId)
  const rating = query.currentData
  const photoIndex = (rating?.photos ?? []).findIndex(
    ({ mediaId }) => mediaId === params.mediaId
  )

  const fallback = (
    <StackScreen title={t("ratings.viewer.title")}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={ImageOff}
            tone="neutral"
            title={t("ratings.viewer.openFailedTitle")}
            message={t("ratings.viewer.openFailed")}
          />
        )}
      </QueryContent>
    </StackScreen>
  )
  if (!rating || photoIndex < 0) {
    return fallback
  }
  return (
    <ErrorBoundary fallback={fallback}>
      <View role="main" style={[styles.screen, styles.backdrop]}>
        <Suspense fallback={<PhotoSpinner />}>
          <PhotoViewer rating={rating} initialIndex={photoIndex} />
        </Suspense>
      </View>
    </ErrorBoundary>
  )
}
