import { StyleSheet, type ViewStyle } from "react-native"
import { useDebounce } from "use-debounce"

const GUARD_DURATION_MS = 500

/**
 * Returns a style that blocks touches briefly after `layoutKey` changes. A
 * status change cannot be undone, and the second tap of a double tap would hit
 * whichever button has replaced the first.
 */
export function usePressGuard(layoutKey: string): ViewStyle | undefined {
  const [debouncedKey] = useDebounce(layoutKey, GUARD_DURATION_MS)
  return debouncedKey === layoutKey ? undefined : styles.blocked
}

const styles = StyleSheet.create({ blocked: { pointerEvents: "none" } })
