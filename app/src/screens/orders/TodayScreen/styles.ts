import { StyleSheet } from "react-native"
import { radii, sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.sm },
  detailRow: {
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  detailText: { flex: 1, paddingVertical: spacing.sm },
  failure: { flexGrow: 0, maxHeight: 124, borderRadius: radii.control },
  timeField: { paddingTop: spacing.md },
})
