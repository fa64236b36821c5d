import { StyleSheet } from "react-native"
import { sizes, spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: sizes.maxSheetWidth,
    alignSelf: "center",
    gap: 20,
    padding: spacing.xl,
  },
  logo: { marginTop: "22%" },
  heading: { marginBottom: spacing.xl },
  footnote: { marginTop: "auto" },
})
