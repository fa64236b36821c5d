/** A storage engine for redux-persist. `setItem` writes before it returns. */
export type KeyValueStorage = {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
  /** Calls `listener` when another browser tab changes `key`. */
  addChangeListener?: (key: string, listener: () => unknown) => void
}
