import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  frontHeader: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  costCard: { gap: 0 },
  costShare: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    gap: spacing.xs,
  },
  costToggle: { marginBottom: -spacing.md },
  // The button keeps its touch target without making the title row taller.
  titleAction: { marginVertical: -spacing.md },
  frontFooter: { paddingTop: spacing.lg },
  emptyText: { paddingVertical: spacing.sm },
})
