import { useState } from "react"

// Longer than the interval between two keys on a phone.
const DEBOUNCE_MS = 350

type ServerSearch = {
  /** Props for `SearchField`. */
  field: {
    value: string
    onChangeText: (text: string) => void
    debounceMs: number
  }
  /** The debounced `searchText` filter; undefined when blank. */
  searchText: string | undefined
}

export function useServerSearch(initialText = ""): ServerSearch {
  const [value, onChangeText] = useState(initialText)
  return {
    field: { value, onChangeText, debounceMs: DEBOUNCE_MS },
    searchText: value.trim() || undefined,
  }
}
