import { MAX_NAME_LENGTH } from "@matula/domain/limits"
import { IconButton } from "components/controls/IconButton"
import { Icon } from "components/display/Icon"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

import { TextField } from "./TextField"

type SearchFieldProps = {
  placeholder: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon={X}
        color="textSecondary"
        accessibilityLabel={t("common.clearSearch")}
        onPress={() => onChangeText("")}
      />
    </View>
  )
  return (
    <TextField
      isLabelHidden
      label={placeholder}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textSecondary" size={18} />}
      trailing={value !== "" && clearButton}
    />
  )
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md, marginVertical: -1 },
})
