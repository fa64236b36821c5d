import type { ComponentType } from "react"

/** A compressed photo that the device keeps until `deletePhoto`. */
export type LocalPhoto = { id: string; previewUri: string }

export type PickedPhoto = {
  /** Both are unknown for a photo from the in-app camera. */
  fileName?: string
  byteCount?: number
  /** Rejects when the content cannot be decoded as an image. */
  saveCompressedCopy: () => Promise<LocalPhoto>
}

export type CapturedPhoto = PickedPhoto & { uri: string }

export type CameraControls = {
  hasFlash: boolean
  capturePhoto: (options: { isFlashOn: boolean }) => Promise<CapturedPhoto>
}

export type ViewfinderProps = {
  isActive: boolean
  onStarted: (controls: CameraControls) => void
  onError: (error: Error) => void
}

export type CameraAccess = "granted" | "denied" | "unavailable"

/** The app shows its own camera screen around `Viewfinder`. */
export type InAppCamera = {
  kind: "inApp"
  requestAccess: () => Promise<CameraAccess>
  Viewfinder: ComponentType<ViewfinderProps>
}

/** The system shows its camera app. */
type SystemCamera = { kind: "system"; takePhoto: () => Promise<PickedPhoto[]> }

/** A cancelled picker resolves with no photos. */
export type Photos = {
  camera: InAppCamera | SystemCamera
  /** Not every picker enforces `maxCount`. */
  pickFromGallery: (maxCount: number) => Promise<PickedPhoto[]>
  /** Returns a `FormData` value, or null when the device has lost the file. */
  getUploadPart: (photoId: string) => Promise<Blob | null>
  deletePhoto: (photoId: string) => Promise<void>
}
