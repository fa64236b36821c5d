import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  listWithoutSearch: { marginTop: spacing.sm },
  frontBand: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
})
