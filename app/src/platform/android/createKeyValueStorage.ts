import { createMMKV } from "react-native-mmkv"

import type { KeyValueStorage } from "../KeyValueStorage"

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createMMKV({ id: "matula" })
  return {
    getItem: async (key) => storage.getString(key) ?? null,
    setItem: async (key, value) => storage.set(key, value),
    removeItem: async (key) => {
      storage.remove(key)
    },
  }
}
