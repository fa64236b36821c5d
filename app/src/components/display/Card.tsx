import type { ReactElement } from "react"
import { StyleSheet, View, type ViewProps } from "react-native"
import { colors, radii, spacing } from "styles/tokens"

type CardProps = ViewProps & { variant?: "muted" | "outlined" }

export function Card({
  variant = "muted",
  style,
  ...viewProps
}: CardProps): ReactElement {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  muted: {
    backgroundColor: colors.surfaceMuted,
    borderColor: colors.surfaceMuted,
  },
  outlined: { borderColor: colors.divider },
})
