import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { ProgressBar } from "components/display/ProgressBar"
import { Tag } from "components/display/Tag"
import { PhotoThumbnail } from "components/ratings/PhotoThumbnail"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useAppDispatch, useAppSelector } from "store/hooks"
import { removeDraftPhoto } from "store/ratingDrafts/editDraftPhotos"
import type { DraftPhoto } from "store/ratingDrafts/slice"
import { queueUploads } from "store/ratingDrafts/uploadDraftPhotos"

import { styles } from "../styles"

type DraftPhotoTileProps = {
  orderId: string
  photo: DraftPhoto
  /** The photo's position, from 1. */
  number: number
}

export function DraftPhotoTile({
  orderId,
  photo,
  number,
}: DraftPhotoTileProps): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const upload = useAppSelector((state) => state.photoUploads[photo.id])

  return (
    <PhotoThumbnail uri={photo.previewUri}>
      {upload?.status === "sending" && (
        <View style={[styles.tileOverlay, styles.progressOverlay]}>
          <ProgressBar
            accessibilityLabel={t("ratings.photos.progress", { number })}
            fraction={upload.progress}
          />
        </View>
      )}
      {upload?.status === "failed" && (
        <Touchable
          aria-label={t("ratings.photos.retryLabel", { number })}
          onPress={() => dispatch(queueUploads(orderId, [photo]))}
          style={[styles.tileOverlay, styles.retryOverlay]}
        >
          <Tag tone="error" label={t("ratings.photos.retry")} />
        </Touchable>
      )}
      {photo.mediaId !== null && (
        <View
          accessible
          role="img"
          aria-label={t("ratings.photos.sent", { number })}
          style={[styles.tileMark, styles.sentMark]}
        >
          <Icon icon={Check} color="onPrimary" size={16} />
        </View>
      )}
      <Touchable
        aria-label={t("ratings.photos.remove", { number })}
        onPress={() => dispatch(removeDraftPhoto(orderId, photo))}
        style={styles.removeButton}
      >
        <View style={[styles.tileMark, styles.removeMark]}>
          <Icon icon={X} size={16} />
        </View>
      </Touchable>
    </PhotoThumbnail>
  )
}
