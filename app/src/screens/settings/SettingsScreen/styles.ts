import { StyleSheet } from "react-native"

export const styles = StyleSheet.create({
  // Three columns, which line up from one card to the next.
  summaryValue: { minWidth: "30%" },
})
