import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  employee: { gap: spacing.md, paddingVertical: spacing.xs },
  employeeStatus: { alignItems: "flex-start", marginTop: spacing.xs },
  // The negative margin aligns the arrows' glyphs with the gutter.
  stepper: { flexDirection: "row", marginHorizontal: -spacing.md },
  periodChip: { flex: 1, maxWidth: "100%" },
  totals: { marginVertical: spacing.xs },
  teamTotals: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  date: { minWidth: 28, alignItems: "center" },
  cancelledCost: { textDecorationLine: "line-through" },
})
