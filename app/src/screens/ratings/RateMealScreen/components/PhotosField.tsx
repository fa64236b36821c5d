import { MAX_PHOTOS_PER_RATING } from "@matula/domain/limits"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { PhotoThumbnail } from "components/ratings/PhotoThumbnail"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import type { DraftPhoto } from "store/ratingDrafts/slice"
import { layout } from "styles/layout"
import { colors } from "styles/tokens"

import type { PhotoSelection } from "../../usePhotoSelection"
import { styles } from "../styles"
import { DraftPhotoTile } from "./DraftPhotoTile"
import { PhotoSourceButtons } from "./PhotoSourceButtons"
import { UploadFailures } from "./UploadFailures"

type PhotosFieldProps = {
  orderId: string
  photos: DraftPhoto[]
  selection: PhotoSelection
  isSubmitting: boolean
}

export function PhotosField({
  orderId,
  photos,
  selection,
  isSubmitting,
}: PhotosFieldProps): ReactElement {
  const { t } = useTranslation()
  const { isCompressing, refusals } = selection

  return (
    <View style={styles.photos}>
      <View style={layout.row}>
        <Text variant="bodyStrong" style={layout.fill}>
          {t("ratings.photos.title")}
        </Text>
        <Caption>
          {t("ratings.photos.counter", {
            current: photos.length,
            total: MAX_PHOTOS_PER_RATING,
          })}
        </Caption>
      </View>
      {(photos.length > 0 || isCompressing) && (
        <View style={layout.wrappingRow}>
          {photos.map((photo, index) => (
            <DraftPhotoTile
              key={photo.id}
              orderId={orderId}
              photo={photo}
              number={index + 1}
            />
          ))}
          {isCompressing && (
            <PhotoThumbnail>
              <ActivityIndicator
                aria-label={t("ratings.photos.preparing")}
                color={colors.primary}
              />
            </PhotoThumbnail>
          )}
        </View>
      )}
      <UploadFailures photos={photos} />
      {refusals.map((message, index) => (
        <Notice key={index} tone="error" message={message} />
      ))}
      {photos.length < MAX_PHOTOS_PER_RATING && (
        <PhotoSourceButtons
          orderId={orderId}
          selection={selection}
          isDisabled={isCompressing || isSubmitting}
        />
      )}
    </View>
  )
}
