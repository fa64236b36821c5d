import { StyleSheet } from "react-native"
import { radii, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  subtitle: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  connection: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  connectionDot: { width: 8, height: 8, borderRadius: radii.pill },
  header: { gap: spacing.sm, paddingVertical: spacing.sm },
  heading: { paddingVertical: spacing.sm },
  card: { marginBottom: spacing.md },
  cardHeading: { flexDirection: "row", gap: spacing.md },
  namesToggle: { marginVertical: -spacing.sm },
})
