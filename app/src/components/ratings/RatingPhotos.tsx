import type { Rating } from "@matula/domain/ratings/schemas"
import { useNavigation } from "@react-navigation/native"
import { useServerOrigin } from "hooks/useServerOrigin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Pressable, StyleSheet, View } from "react-native"
import { cacheRating } from "services/api/cacheRating"
import { useAppDispatch } from "store/hooks"
import { layout } from "styles/layout"
import { colors } from "styles/tokens"

import { PhotoThumbnail } from "./PhotoThumbnail"

/** Thumbnails that open the full-screen viewer. */
export function RatingPhotos({ rating }: { rating: Rating }): ReactElement {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const origin = useServerOrigin()

  function openPhoto(mediaId: string): void {
    dispatch(cacheRating(rating))
    navigation.navigate("RatingPhotos", { orderId: rating.orderId, mediaId })
  }

  return (
    <View style={layout.wrappingRow}>
      {rating.photos.map(({ mediaId, thumbnailUrl }, index) => (
        <PhotoThumbnail key={mediaId} uri={origin + thumbnailUrl}>
          <Pressable
            role="button"
            aria-label={t("ratings.photos.open", { number: index + 1 })}
            onPress={() => openPhoto(mediaId)}
            style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          />
        </PhotoThumbnail>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  // The thumbnail would clip a focus outline drawn outside the button.
  button: { position: "absolute", inset: 0, outlineOffset: -3 },
  pressed: { backgroundColor: colors.backdrop },
})
