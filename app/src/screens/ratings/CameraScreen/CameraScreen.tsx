import { type StaticScreenProps, useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { IconButton } from "components/controls/IconButton"
import { TextButton } from "components/controls/TextButton"
import { Notice } from "components/feedback/Notice"
import { useIsScreenActive } from "hooks/useIsScreenActive"
import { useRuntime } from "hooks/useRuntime"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import X from "lucide-react-native/icons/x"
import type { CameraControls, CapturedPhoto } from "platform/Photos"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Image, StatusBar, View } from "react-native"
import { SafeAreaView } from "react-native-safe-area-context"
import { layout } from "styles/layout"

import { usePhotoSelection } from "../usePhotoSelection"
import { ShutterBar } from "./components/ShutterBar"
import { styles } from "./styles"

export function CameraScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { camera } = useRuntime().platformServices.photos
  const isScreenActive = useIsScreenActive()
  const selection = usePhotoSelection(route.params.orderId)
  const [controls, setControls] = useState<CameraControls | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const [isFlashOn, setIsFlashOn] = useState(false)
  const [photo, setPhoto] = useState<CapturedPhoto | null>(null)

  function handleStarted(startedControls: CameraControls): void {
    setControls(startedControls)
    setHasFailed(false)
  }

  function closeIfAdded(isAdded: boolean): void {
    if (isAdded && navigation.isFocused()) {
      navigation.goBack()
    }
  }

  async function openGallery(): Promise<void> {
    if (!selection.isCompressing) {
      closeIfAdded(await selection.addFromGallery())
    }
  }

  return (
    <SafeAreaView style={styles.screen}>
      {isScreenActive && <StatusBar barStyle="light-content" />}
      <IconButton
        icon={X}
        color="onPrimary"
        accessibilityLabel={t("ratings.camera.close")}
        onPress={navigation.goBack}
      />
      <View style={layout.fill}>
        {camera.kind === "inApp" && (
          <camera.Viewfinder
            isActive={isScreenActive && photo === null}
            onStarted={handleStarted}
            onError={() => setHasFailed(true)}
          />
        )}
        {photo && (
          <Image
            alt={t("ratings.photos.unnamed")}
            source={{ uri: photo.uri }}
            resizeMode="contain"
            style={styles.capturedPhoto}
          />
        )}
        <View style={styles.notices}>
          {hasFailed && (
            <Notice
              message={t("ratings.camera.unavailable")}
              actions={[
                { label: t("ratings.camera.useGallery"), onPress: openGallery },
              ]}
            />
          )}
          {selection.refusals.map((message, index) => (
            <Notice key={index} tone="error" message={message} />
          ))}
        </View>
      </View>
      <View style={styles.controls}>
        {photo ? (
          <>
            <TextButton
              icon={RotateCcw}
              color="onPrimary"
              label={t("ratings.camera.retake")}
              isDisabled={selection.isCompressing}
              onPress={() => setPhoto(null)}
            />
            <Button
              label={t("ratings.camera.accept")}
              isLoading={selection.isCompressing}
              onPress={() => selection.addPhotos([photo]).then(closeIfAdded)}
            />
          </>
        ) : (
          <ShutterBar
            controls={controls}
            isFlashOn={isFlashOn}
            onFlashChange={setIsFlashOn}
            onCapture={setPhoto}
            onOpenGallery={openGallery}
          />
        )}
      </View>
    </SafeAreaView>
  )
}
