import { useNavigation } from "@react-navigation/native"
import { Button } from "components/controls/Button"
import { Notice } from "components/feedback/Notice"
import { ButtonPair } from "components/layout/ButtonPair"
import { useRuntime } from "hooks/useRuntime"
import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import type { CameraAccess } from "platform/Photos"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, Linking } from "react-native"

import type { PhotoSelection } from "../../usePhotoSelection"

type PhotoSourceButtonsProps = {
  orderId: string
  selection: PhotoSelection
  isDisabled: boolean
}

export function PhotoSourceButtons({
  orderId,
  selection: { addFromPicker, addFromGallery },
  isDisabled,
}: PhotoSourceButtonsProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { camera } = useRuntime().platformServices.photos
  const [cameraAccess, setCameraAccess] = useState<CameraAccess>()

  async function openCamera(): Promise<void> {
    if (camera.kind === "system") {
      // Not awaited: older browsers report nothing when a picker is cancelled.
      void addFromPicker(camera.takePhoto)
      return
    }
    const access = await camera
      .requestAccess()
      .catch(() => "unavailable" as const)
    setCameraAccess(access)
    if (access === "granted") {
      Keyboard.dismiss()
      navigation.navigate("Camera", { orderId })
    }
  }

  const galleryAction = {
    label: t("ratings.camera.useGallery"),
    onPress: () => void addFromGallery(),
    isDisabled,
  }
  const settingsAction = {
    label: t("ratings.camera.openSettings"),
    onPress: () => Linking.openSettings(),
  }

  return (
    <>
      {cameraAccess === "denied" && (
        <Notice
          message={t("ratings.camera.denied")}
          actions={[galleryAction, settingsAction]}
        />
      )}
      {cameraAccess === "unavailable" && (
        <Notice
          message={t("ratings.camera.unavailable")}
          actions={[galleryAction]}
        />
      )}
      <ButtonPair>
        <Button
          variant="secondary"
          icon={Camera}
          label={t("ratings.photos.camera")}
          isDisabled={isDisabled}
          onPress={openCamera}
        />
        <Button
          {...galleryAction}
          variant="secondary"
          icon={Images}
          label={t("ratings.photos.gallery")}
        />
      </ButtonPair>
    </>
  )
}
