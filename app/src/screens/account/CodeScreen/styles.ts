import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"
import { fonts } from "styles/typography"

export const styles = StyleSheet.create({
  content: { paddingTop: spacing.xl },
  codeInput: {
    fontFamily: fonts.bold,
    fontSize: 24,
    letterSpacing: 12,
    textAlign: "center",
  },
})
