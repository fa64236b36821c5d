import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import { type ReactElement, useRef } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { layout } from "styles/layout"
import { type ColorName, colors, radii, sizes, spacing } from "styles/tokens"

import { Touchable } from "./Touchable"

type Variant = "primary" | "secondary" | "danger"

type ButtonProps = {
  label: string
  /** Further presses are ignored until a returned promise settles. */
  onPress: () => unknown
  variant?: Variant
  icon?: LucideIcon
  /** Shown at the right edge, such as a total. */
  trailingLabel?: string
  isLoading?: boolean
  isDisabled?: boolean
}

const labelColors: Record<Variant | "disabled", ColorName> = {
  primary: "onPrimary",
  secondary: "primary",
  danger: "onPrimary",
  disabled: "textSecondary",
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  trailingLabel,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const isRunningRef = useRef(false)
  const appearance = isDisabled ? "disabled" : variant
  const color = labelColors[appearance]

  async function handlePress(): Promise<void> {
    if (isRunningRef.current) {
      return
    }
    isRunningRef.current = true
    try {
      await onPress()
    } finally {
      isRunningRef.current = false
    }
  }

  return (
    <Touchable
      // Without a label, Android describes the button as "busy" from then on.
      aria-label={trailingLabel ? `${label} ${trailingLabel}` : label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={handlePress}
      style={[styles.button, styles[appearance]]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={20} />}
      <Text
        variant="button"
        color={color}
        numberOfLines={2}
        align={trailingLabel ? undefined : "center"}
        style={trailingLabel ? layout.fill : layout.shrink}
      >
        {label}
      </Text>
      {trailingLabel !== undefined && (
        <Text variant="button" color={color}>
          {trailingLabel}
        </Text>
      )}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.buttonHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  primary: { backgroundColor: colors.primary },
  secondary: { borderWidth: 1, borderColor: colors.primary },
  danger: { backgroundColor: colors.error },
  disabled: { backgroundColor: colors.surfaceDisabled },
})
