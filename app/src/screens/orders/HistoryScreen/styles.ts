import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  viewChoice: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
})
