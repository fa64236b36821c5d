import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { Text } from "./Text"

type AmountRowProps = { label: string; value: string; isTotal?: boolean }

/** One line of a bill. */
export function AmountRow({
  label,
  value,
  isTotal = false,
}: AmountRowProps): ReactElement {
  const variant = isTotal ? "bodyBold" : "body"
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={layout.shrink}>
        {label}
      </Text>
      <Text variant={variant} align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    justifyContent: "space-between",
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  value: { flexShrink: 0 },
})
