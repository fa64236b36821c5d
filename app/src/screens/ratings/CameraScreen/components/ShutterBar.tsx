import { IconButton } from "components/controls/IconButton"
import { Touchable } from "components/controls/Touchable"
import { showErrorToast } from "components/feedback/toasts"
import Images from "lucide-react-native/icons/images"
import Zap from "lucide-react-native/icons/zap"
import ZapOff from "lucide-react-native/icons/zap-off"
import type { CameraControls, CapturedPhoto } from "platform/Photos"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { colors } from "styles/tokens"

import { styles } from "../styles"

type ShutterBarProps = {
  /** Null until the camera has started. */
  controls: CameraControls | null
  isFlashOn: boolean
  onFlashChange: (isFlashOn: boolean) => void
  onCapture: (photo: CapturedPhoto) => void
  onOpenGallery: () => void
}

export function ShutterBar({
  controls,
  isFlashOn,
  onFlashChange,
  onCapture,
  onOpenGallery,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation()
  const [isCapturing, setIsCapturing] = useState(false)

  async function takePhoto({ capturePhoto }: CameraControls): Promise<void> {
    setIsCapturing(true)
    try {
      onCapture(await capturePhoto({ isFlashOn }))
    } catch {
      showErrorToast(t("ratings.camera.captureFailed"))
    } finally {
      setIsCapturing(false)
    }
  }

  return (
    <>
      <IconButton
        icon={Images}
        color="onPrimary"
        accessibilityLabel={t("ratings.camera.openGallery")}
        onPress={onOpenGallery}
      />
      <Touchable
        aria-label={t("ratings.camera.shutter")}
        disabled={!controls || isCapturing}
        onPress={() => controls && takePhoto(controls)}
        style={[styles.shutterRing, !controls && styles.disabledShutter]}
      >
        <View style={styles.shutter}>
          {isCapturing && <ActivityIndicator aria-hidden color={colors.text} />}
        </View>
      </Touchable>
      <View style={styles.sideControl}>
        {controls?.hasFlash && (
          <IconButton
            icon={isFlashOn ? Zap : ZapOff}
            color="onPrimary"
            accessibilityLabel={
              isFlashOn
                ? t("ratings.camera.turnFlashOff")
                : t("ratings.camera.turnFlashOn")
            }
            onPress={() => onFlashChange(!isFlashOn)}
          />
        )}
      </View>
    </>
  )
}
