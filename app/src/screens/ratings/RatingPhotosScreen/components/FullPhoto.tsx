import type { Photo } from "@matula/domain/media/schemas"
import { Notice } from "components/feedback/Notice"
import { useServerOrigin } from "hooks/useServerOrigin"
import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { Image, StyleSheet, View } from "react-native"

import { styles } from "../styles"
import { PhotoSpinner } from "./PhotoSpinner"

type FullPhotoProps = {
  photo: Photo
  /** The photo's position, from 1. */
  number: number
}

export function FullPhoto({ photo, number }: FullPhotoProps): ReactElement {
  const { t } = useTranslation()
  const origin = useServerOrigin()
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">(
    "loading"
  )
  // In a browser, `Image` loads again whenever one of its handlers changes.
  const handleLoad = useCallback(() => setStatus("loaded"), [])
  const handleError = useCallback(() => setStatus("failed"), [])

  if (status === "failed") {
    return (
      <View style={styles.failure}>
        <Notice
          tone="neutral"
          message={t("ratings.viewer.loadFailed")}
          actions={[
            { label: t("common.retry"), onPress: () => setStatus("loading") },
          ]}
        />
      </View>
    )
  }
  return (
    <>
      {status === "loading" && <PhotoSpinner />}
      <Image
        accessible
        aria-label={t("ratings.photos.label", { number })}
        source={{ uri: origin + photo.url }}
        resizeMode="contain"
        onLoad={handleLoad}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}
