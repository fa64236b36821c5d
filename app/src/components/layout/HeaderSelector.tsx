import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { layout } from "styles/layout"
import { sizes, spacing } from "styles/tokens"

type HeaderSelectorProps = {
  label: string
  /** What a press does, such as "Trocar de empresa". */
  actionLabel: string
  /** Omitted when there is nothing else to select. */
  onPress?: () => void
}

/** The line below a tab's title that opens a picker. */
export function HeaderSelector({
  label,
  actionLabel,
  onPress,
}: HeaderSelectorProps): ReactElement {
  const text = (
    <Text color="textSecondary" numberOfLines={2} style={layout.shrink}>
      {label}
    </Text>
  )
  if (!onPress) {
    return text
  }
  return (
    <Touchable
      aria-label={`${actionLabel}: ${label}`}
      onPress={() => onPress()}
      style={styles.button}
    >
      {text}
      <Icon icon={ChevronDown} color="textSecondary" size={18} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // The negative margins give one line of text a full-height touch target.
  button: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    alignSelf: "flex-start",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    marginTop: -19,
    marginBottom: -spacing.sm,
    paddingTop: 19,
    paddingBottom: spacing.sm,
  },
})
