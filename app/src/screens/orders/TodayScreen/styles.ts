import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.sm },
  detailRow: {
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  failure: { flexGrow: 0, maxHeight: 124 },
  timeField: { paddingTop: spacing.md },
})
