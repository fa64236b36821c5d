import { StyleSheet } from "react-native"

import { colors, sizes, spacing } from "./tokens"

/** Layout styles that many screens share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  gutter: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wrappingRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
  },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.sm },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
  pressed: { opacity: 0.6 },
  contentWidth: {
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
  },
})
