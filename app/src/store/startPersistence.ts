import type { KeyValueStorage } from "platform/KeyValueStorage"
import { AppState } from "react-native"
import {
  getStoredState,
  type Persistor,
  persistStore,
  REHYDRATE,
} from "redux-persist"

import { STORAGE_KEY_PREFIX } from "./createRootReducer"
import type { AppStore } from "./createStore"
import { observeStore } from "./observeStore"

const DRAFT_SLICE_KEYS = ["drafts", "ratingDrafts"] as const
const DURABLE_SLICE_KEYS = [...DRAFT_SLICE_KEYS, "device", "session"] as const

/**
 * redux-persist writes from a timer, which a reload cancels and Android pauses
 * in the background. This stores a durable slice before `dispatch` returns.
 */
function flushDurableChanges(store: AppStore, persistor: Persistor): void {
  function flushWrites(): void {
    void persistor.flush()
  }

  for (const key of DURABLE_SLICE_KEYS) {
    observeStore(store, (state) => state[key], flushWrites)
  }
  AppState.addEventListener("change", flushWrites)
}

/** A tab writes a slice whole, so it must hold the other tabs' drafts too. */
function loadDraftsOfOtherTabs(
  store: AppStore,
  persistor: Persistor,
  storage: KeyValueStorage
): void {
  for (const key of DRAFT_SLICE_KEYS) {
    storage.addChangeListener?.(STORAGE_KEY_PREFIX + key, async () => {
      const config = { key, keyPrefix: STORAGE_KEY_PREFIX, storage }
      const payload = await getStoredState(config)
      // Writing `payload` back could overwrite the other tab's next change.
      persistor.pause()
      store.dispatch({ type: REHYDRATE, key, payload })
      persistor.persist()
    })
  }
}

/** Resolves once the stored state is restored. */
export function startPersistence(
  store: AppStore,
  storage: KeyValueStorage
): Promise<void> {
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, resolve)
    flushDurableChanges(store, persistor)
    loadDraftsOfOtherTabs(store, persistor, storage)
  })
}
