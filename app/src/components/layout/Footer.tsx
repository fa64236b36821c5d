import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { colors, shadows, spacing } from "styles/tokens"

/** Pins a screen's main action below its scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
    boxShadow: shadows.footer,
  },
})
