import type { Rating } from "@matula/domain/ratings/schemas"
import { useIsFocused, useNavigation } from "@react-navigation/native"
import { IconButton } from "components/controls/IconButton"
import { Text } from "components/display/Text"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import X from "lucide-react-native/icons/x"
import ZoomIn from "lucide-react-native/icons/zoom-in"
import ZoomOut from "lucide-react-native/icons/zoom-out"
import { type ReactElement, useId } from "react"
import { useTranslation } from "react-i18next"
import { StatusBar, View } from "react-native"
import {
  GestureViewer,
  useGestureViewerController,
  useGestureViewerState,
} from "react-native-gesture-image-viewer"
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { styles } from "../styles"
import { FullPhoto } from "./FullPhoto"

const MAX_ZOOM_SCALE = 4
/** Each press of a zoom button changes the scale by 100%. */
const ZOOM_STEP = 1

type PhotoViewerProps = { rating: Rating; initialIndex: number }

/** Each gesture also has a button, for a mouse or a screen reader. */
export function PhotoViewer({
  rating: { photos, order },
  initialIndex,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { width, height } = useSafeAreaFrame()
  const insets = useSafeAreaInsets()
  const viewerId = useId()
  const controller = useGestureViewerController(viewerId)
  const { currentIndex } = useGestureViewerState(viewerId)

  return (
    <View style={layout.fill}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GestureViewer
        id={viewerId}
        data={photos}
        initialIndex={initialIndex}
        getItemKey={(photo) => photo.mediaId}
        getItemDimensions={(photo) => photo}
        renderItem={(photo, index) => (
          <FullPhoto key={photo.url} photo={photo} number={index + 1} />
        )}
        width={width}
        height={height}
        pageSpacing={spacing.lg}
        maxZoomScale={MAX_ZOOM_SCALE}
        backdropStyle={styles.backdrop}
        onDismiss={navigation.goBack}
      />
      <View style={[styles.bar, styles.header, { paddingTop: insets.top }]}>
        <IconButton
          icon={X}
          color="onPrimary"
          accessibilityLabel={t("common.close")}
          onPress={navigation.goBack}
        />
        <Text
          role="heading"
          variant="bodyStrong"
          color="onPrimary"
          numberOfLines={1}
          style={layout.fill}
        >
          {t("orders.detailTitle", { orderNumber: order.orderNumber })}
        </Text>
        <IconButton
          icon={ZoomOut}
          color="onPrimary"
          accessibilityLabel={t("ratings.viewer.zoomOut")}
          onPress={() => controller.zoomOut(ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          color="onPrimary"
          accessibilityLabel={t("ratings.viewer.zoomIn")}
          onPress={() => controller.zoomIn(ZOOM_STEP)}
        />
      </View>
      {photos.length > 1 && (
        <View style={[styles.bar, styles.pager, { bottom: insets.bottom }]}>
          <IconButton
            icon={ChevronLeft}
            color={currentIndex > 0 ? "onPrimary" : "textMuted"}
            accessibilityLabel={t("ratings.viewer.previous")}
            onPress={controller.goToPrevious}
          />
          <Text aria-live="polite" variant="bodyStrong" color="onPrimary">
            {t("ratings.photos.counter", {
              current: currentIndex + 1,
              total: photos.length,
            })}
          </Text>
          <IconButton
            icon={ChevronRight}
            color={currentIndex < photos.length - 1 ? "onPrimary" : "textMuted"}
            accessibilityLabel={t("ratings.viewer.next")}
            onPress={controller.goToNext}
          />
        </View>
      )}
    </View>
  )
}
