import { StyleSheet } from "react-native"
import { spacing } from "styles/tokens"

export const styles = StyleSheet.create({
  price: { flexGrow: 1 },
  prices: { columnGap: spacing.md },
})
