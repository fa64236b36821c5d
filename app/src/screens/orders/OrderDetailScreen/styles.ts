import { StyleSheet } from "react-native"
import { colors, radii, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  overview: { gap: spacing.md, paddingTop: spacing.lg },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  callButton: { alignSelf: "center", marginVertical: -spacing.sm },
  section: { gap: spacing.xs },
  registration: { maxWidth: "35%" },
  punctuality: { flexDirection: "row", marginTop: spacing.xs },
  timeline: { gap: 0 },
  step: { flexDirection: "row", gap: spacing.md },
  stepTrack: { alignItems: "center" },
  stepMark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  doneMark: { backgroundColor: colors.success },
  cancelledMark: { backgroundColor: colors.error },
  upcomingMark: {
    borderWidth: 2,
    borderColor: colors.chipBorder,
    backgroundColor: colors.background,
  },
  stepLine: { flex: 1, width: 2, backgroundColor: colors.chipBorder },
  stepSpacing: { paddingBottom: spacing.md },
  stepHeading: { rowGap: 0 },
})
