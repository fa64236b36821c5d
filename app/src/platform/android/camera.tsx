import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from "react-native-vision-camera"

import type {
  CameraAccess,
  CameraControls,
  InAppCamera,
  ViewfinderProps,
} from "../Photos"
import { saveCompressedCopy } from "./photoFiles"

async function requestAccess(): Promise<CameraAccess> {
  // `useCameraDevice` does not tell a missing camera from one still loading.
  const deviceFactory = await VisionCamera.createDeviceFactory()
  if (!deviceFactory.getDefaultCamera("back")) {
    return "unavailable"
  }
  const isGranted =
    VisionCamera.cameraPermissionStatus === "authorized" ||
    (await VisionCamera.requestCameraPermission())
  return isGranted ? "granted" : "denied"
}

function Viewfinder({
  isActive,
  onStarted,
  onError,
}: ViewfinderProps): ReactElement | null {
  const device = useCameraDevice("back")
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: "jpeg",
  })

  const capturePhoto: CameraControls["capturePhoto"] = async ({
    isFlashOn,
  }) => {
    const { filePath } = await photoOutput.capturePhotoToFile(
      { flashMode: isFlashOn ? "on" : "off" },
      {}
    )
    const uri = `file://${filePath}`
    return { uri, saveCompressedCopy: () => saveCompressedCopy(uri) }
  }

  if (!device) {
    return null
  }
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => onStarted({ hasFlash: device.hasFlash, capturePhoto })}
      onError={onError}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  )
}

export const camera: InAppCamera = { kind: "inApp", requestAccess, Viewfinder }
