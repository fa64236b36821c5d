import { StyleSheet } from "react-native"
import { colors, radii, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  listHeader: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  body: { paddingTop: spacing.lg },
  rowCard: { paddingVertical: spacing.xs },
  progress: { gap: spacing.md, paddingVertical: spacing.md },
  table: {
    flexDirection: "row",
    gap: 1,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.control,
    backgroundColor: colors.divider,
  },
  tableColumn: { flexGrow: 1, flexShrink: 1, gap: 1 },
  tableHeader: { padding: spacing.sm, backgroundColor: colors.surfaceMuted },
  tableCell: { padding: spacing.sm, backgroundColor: colors.background },
})
