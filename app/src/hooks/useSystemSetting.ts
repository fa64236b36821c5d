import { useFocusEffect } from "@react-navigation/native"
import { useCallback, useState } from "react"
import { AppState } from "react-native"

type SystemSetting<Value> = {
  /** Undefined until the platform has answered. */
  value: Value | undefined
  refreshValue: () => void
}

/**
 * Reads a setting again whenever the user returns to the screen or to the app.
 * `readValue` must be a stable function.
 */
export function useSystemSetting<Value>(
  readValue: () => Promise<Value>
): SystemSetting<Value> {
  const [value, setValue] = useState<Value>()

  const refreshValue = useCallback(() => {
    void readValue().then(setValue)
  }, [readValue])

  useFocusEffect(
    useCallback(() => {
      refreshValue()
      const subscription = AppState.addEventListener("change", refreshValue)
      return () => subscription.remove()
    }, [refreshValue])
  )

  return { value, refreshValue }
}
