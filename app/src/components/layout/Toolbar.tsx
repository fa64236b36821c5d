import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

/** The search field and filter chips pinned above a list. */
export function Toolbar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.toolbar}>{children}</View>
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
})
