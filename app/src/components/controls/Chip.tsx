import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import type { LucideIcon } from "lucide-react-native"
import type { ReactElement } from "react"
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native"
import { layout } from "styles/layout"
import {
  type ColorName,
  colors,
  radii,
  sizes,
  spacing,
  type Tone,
  toneBackgrounds,
} from "styles/tokens"

import { Touchable } from "./Touchable"

type ChipProps = {
  label: string
  onPress: () => void
  role?: "button" | "radio" | "checkbox"
  accessibilityLabel?: string
  icon?: LucideIcon
  isSelected?: boolean
  /** The tint while selected. */
  tone?: Tone
  /** The content colour while not selected. */
  color?: ColorName
  style?: StyleProp<ViewStyle>
}

export function Chip({
  label,
  onPress,
  role = "button",
  accessibilityLabel,
  icon,
  isSelected = false,
  tone = "primary",
  color = "text",
  style,
}: ChipProps): ReactElement {
  const contentColor = isSelected ? tone : color
  const tint = {
    borderColor: colors[tone],
    backgroundColor: toneBackgrounds[tone],
  }
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && tint, style]}
    >
      {icon && <Icon icon={icon} color={contentColor} size={16} />}
      <Text
        variant={contentColor === "text" ? "caption" : "captionStrong"}
        color={contentColor}
        numberOfLines={1}
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.chipBorder,
    borderRadius: radii.control,
  },
})
