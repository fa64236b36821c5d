import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingTop: spacing.sm },
  searchSubtitle: { marginBottom: -spacing.sm },
  tableEnd: { marginTop: spacing.md },
})
