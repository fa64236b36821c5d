import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { Chip } from "./Chip"

type SegmentedControlProps<Value> = {
  accessibilityLabel: string
  options: readonly { value: Value; label: string }[]
  value: Value | null
  onChange: (value: Value) => void
}

/** Chips that fill the row, of which one is selected. */
export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={layout.wrappingRow}
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: spacing.xs / 2 },
})
