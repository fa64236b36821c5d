import { StyleSheet } from "react-native"
import { colors, radii, sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  fields: { gap: 0, paddingTop: 0 },
  criterion: { gap: spacing.sm, paddingBottom: spacing.md },
  // As high as the comment button, with or without it.
  criterionHeading: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.xs,
    marginBottom: -spacing.lg,
  },
  answer: { flex: 1, maxWidth: "100%", paddingHorizontal: spacing.xs },
  photos: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  tileOverlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "flex-end",
    paddingBottom: spacing.md,
    backgroundColor: colors.backdrop,
  },
  progressOverlay: { paddingHorizontal: spacing.md },
  retryOverlay: { alignItems: "center" },
  tileMark: { padding: spacing.xs, borderRadius: radii.pill },
  sentMark: {
    position: "absolute",
    left: spacing.xs,
    bottom: spacing.xs,
    backgroundColor: colors.success,
  },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  removeMark: { backgroundColor: colors.background },
})
