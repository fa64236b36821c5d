import difference from "lodash/difference"
import type { Photos } from "platform/Photos"
import type { RootState } from "store/createRootReducer"
import type { AppStore } from "store/createStore"
import { observeStore } from "store/observeStore"

function listDraftPhotoIds({ ratingDrafts }: RootState): string[] {
  return Object.values(ratingDrafts.byOrderId).flatMap(({ draft }) =>
    draft.photos.map((photo) => photo.id)
  )
}

/** Deletes a photo's file once it is removed, sent, or its user signs out. */
export function startPhotoCleanup(store: AppStore, photos: Photos): void {
  let previousIds = listDraftPhotoIds(store.getState())
  observeStore(
    store,
    (state) => state.ratingDrafts,
    () => {
      const currentIds = listDraftPhotoIds(store.getState())
      for (const photoId of difference(previousIds, currentIds)) {
        void photos.deletePhoto(photoId)
      }
      previousIds = currentIds
    }
  )
}
