import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "styles/tokens"

/** Two buttons side by side. They stack when large text leaves no room for both. */
export function ButtonPair({
  children: [firstButton, secondButton],
}: {
  children: [ReactElement, ReactElement]
}): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.button}>{firstButton}</View>
      <View style={styles.button}>{secondButton}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
})
