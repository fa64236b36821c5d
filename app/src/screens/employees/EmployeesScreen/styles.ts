import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  // The buttons stack when large text leaves no room for both.
  footerButtons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  footerButton: { flexGrow: 1, maxWidth: "100%" },
})
