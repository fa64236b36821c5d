import { StyleSheet } from "react-native"
import { colors, radii, sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  capturedPhoto: {
    position: "absolute",
    inset: 0,
    backgroundColor: colors.text,
  },
  notices: { gap: spacing.sm, padding: spacing.gutter },
  controls: {
    height: 128,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    paddingHorizontal: spacing.gutter,
  },
  sideControl: { width: sizes.touchTarget },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.onPrimary,
    borderRadius: radii.pill,
  },
  disabledShutter: { opacity: 0.4 },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
})
