import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { layout } from "styles/layout"
import { type ColorName, sizes, spacing } from "styles/tokens"

import { Touchable } from "./Touchable"

type TextButtonProps = {
  label: string
  onPress: () => void
  /** Needed when `label` alone is ambiguous, such as "Editar". */
  accessibilityLabel?: string
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  color?: ColorName
  isExpanded?: boolean
  isDisabled?: boolean
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  trailingIcon,
  color = "primary",
  isExpanded,
  isDisabled = false,
}: TextButtonProps): ReactElement {
  const contentColor = isDisabled ? "textSecondary" : color
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <Text variant="captionStrong" color={contentColor} style={layout.shrink}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={contentColor} size={16} />
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
})
