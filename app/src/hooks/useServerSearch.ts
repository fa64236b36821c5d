import { useState } from "react"
import { useDebounce } from "use-debounce"

// Longer than the interval between two keys on a phone.
const DEBOUNCE_MS = 350

type ServerSearch = {
  /** Props for `SearchField`. */
  field: { value: string; onChangeText: (text: string) => void }
  /** The debounced `searchText` filter; undefined when blank. */
  searchText: string | undefined
}

export function useServerSearch(): ServerSearch {
  const [value, onChangeText] = useState("")
  const [debouncedValue] = useDebounce(value.trim(), DEBOUNCE_MS)
  return {
    field: { value, onChangeText },
    searchText: debouncedValue || undefined,
  }
}
