import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  overview: { gap: spacing.sm, paddingTop: spacing.md },
  membersTitle: { marginTop: spacing.sm },
})
