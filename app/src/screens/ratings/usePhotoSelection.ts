import { useRuntime } from "hooks/useRuntime"
import type { PickedPhoto } from "platform/Photos"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { pickWithRecovery } from "services/ratings/pickerRecovery"
import { useAppDispatch, useAppSelector } from "store/hooks"
import {
  addDraftPhotos,
  selectRemainingPhotoCount,
} from "store/ratingDrafts/editDraftPhotos"

/** Each function resolves to true when it has added every selected photo. */
export type PhotoSelection = {
  addPhotos: (pickedPhotos: PickedPhoto[]) => Promise<boolean>
  addFromPicker: (pickPhotos: () => Promise<PickedPhoto[]>) => Promise<boolean>
  addFromGallery: () => Promise<boolean>
  isCompressing: boolean
  /** Why files of the last selection were refused. */
  refusals: string[]
}

export function usePhotoSelection(orderId: string): PhotoSelection {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const { photos, keyValueStorage } = useRuntime().platformServices
  const remainingCount = useAppSelector((state) =>
    selectRemainingPhotoCount(state, orderId)
  )
  const [isCompressing, setIsCompressing] = useState(false)
  const [refusals, setRefusals] = useState<string[]>([])

  async function addPhotos(pickedPhotos: PickedPhoto[]): Promise<boolean> {
    setRefusals([])
    setIsCompressing(true)
    const messages = await dispatch(addDraftPhotos(orderId, pickedPhotos))
    setIsCompressing(false)
    setRefusals(messages)
    return pickedPhotos.length > 0 && messages.length === 0
  }

  async function addFromPicker(
    pickPhotos: () => Promise<PickedPhoto[]>
  ): Promise<boolean> {
    try {
      return await addPhotos(
        await pickWithRecovery(keyValueStorage, orderId, pickPhotos)
      )
    } catch {
      setRefusals([t("ratings.photos.pickerFailed")])
      return false
    }
  }

  function addFromGallery(): Promise<boolean> {
    return addFromPicker(() => photos.pickFromGallery(remainingCount))
  }

  return { addPhotos, addFromPicker, addFromGallery, isCompressing, refusals }
}
