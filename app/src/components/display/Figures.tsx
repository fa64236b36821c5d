import { formatNumber } from "@matula/domain/format/numbers"
import { Touchable } from "components/controls/Touchable"
import sumBy from "lodash/sumBy"
import type { ReactElement } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { type ColorName, sizes, spacing } from "styles/tokens"
import type { TextVariant } from "styles/typography"

import { Caption } from "./Caption"
import { Text } from "./Text"

export type Figure = {
  label: string
  /** The number 0 is dimmed. */
  value: number | string
  color?: ColorName
  style?: ViewStyle
  onPress?: () => void
}

/** The characters that fit across a narrow phone in the `figure` variant. */
const MAX_LARGE_CHARACTER_COUNT = 18

function formatValue(value: Figure["value"]): string {
  return typeof value === "number" ? formatNumber(value) : value
}

function FigureCell({
  variant,
  label,
  value,
  color,
  style,
  onPress,
}: Figure & { variant: TextVariant }): ReactElement {
  const text = formatValue(value)
  const accessibilityLabel = `${label}: ${text}`
  const content = (
    <>
      <Text variant={variant} color={value === 0 ? "textMuted" : color}>
        {text}
      </Text>
      <Caption>{label}</Caption>
    </>
  )
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={style}>
      {content}
    </View>
  )
}

/** A row of large values, each above its label. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  const characterCount = sumBy(
    figures,
    ({ value }) => formatValue(value).length
  )
  const variant =
    characterCount > MAX_LARGE_CHARACTER_COUNT ? "heading" : "figure"
  return (
    <View style={[styles.row, figures.length < 3 && styles.shortRow]}>
      {figures.map((figure, index) => (
        <FigureCell key={index} variant={variant} {...figure} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  shortRow: { justifyContent: "flex-start", columnGap: spacing.xxl },
  button: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
})
