import { StyleSheet } from "react-native"
import { colors, radii, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  entry: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  badge: { padding: spacing.sm, borderRadius: radii.pill },
  heading: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  values: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.xs },
  value: { maxWidth: "100%" },
  fields: {
    paddingLeft: spacing.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.divider,
  },
})
