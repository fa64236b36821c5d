import { MAX_NAME_LENGTH } from "@matula/domain/limits"
import { IconButton } from "components/controls/IconButton"
import { Icon } from "components/display/Icon"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"
import { useDebouncedCallback } from "use-debounce"

import { TextField } from "./TextField"

type SearchFieldProps = {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
  /** The pause in typing after which `onChangeText` runs. */
  debounceMs?: number
}

// The typed character is painted first, and the results in a later frame.
const DEFAULT_DEBOUNCE_MS = 40

export function SearchField({
  placeholder,
  value,
  onChangeText,
  debounceMs = DEFAULT_DEBOUNCE_MS,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const [pendingText, setPendingText] = useState<string | null>(null)
  const typedText = pendingText ?? value
  const reportText = useDebouncedCallback((text: string) => {
    setPendingText(null)
    onChangeText(text)
  }, debounceMs)

  function changeText(text: string): void {
    setPendingText(text)
    reportText(text)
  }

  function clearText(): void {
    changeText("")
    reportText.flush()
  }

  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel={t("common.clearSearch")}
        onPress={clearText}
      />
    </View>
  )
  return (
    <TextField
      isLabelHidden
      label={placeholder}
      value={typedText}
      onChangeText={changeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={typedText !== "" && clearButton}
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md, marginVertical: -1 },
})
