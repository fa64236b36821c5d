import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  overview: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  textGroup: { gap: spacing.xs },
})
