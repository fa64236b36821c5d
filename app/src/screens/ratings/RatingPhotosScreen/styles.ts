import { StyleSheet } from "react-native"
import { colors, radii, sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "center" },
  backdrop: { backgroundColor: colors.text },
  bar: {
    position: "absolute",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    backgroundColor: colors.text,
    opacity: 0.85,
  },
  header: { top: 0, left: 0, right: 0, paddingHorizontal: spacing.xs },
  pager: {
    alignSelf: "center",
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
  },
  failure: {
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    padding: spacing.gutter,
  },
})
