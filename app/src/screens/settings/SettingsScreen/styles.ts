import { StyleSheet } from "react-native"

export const styles = StyleSheet.create({ summaryValue: { flexGrow: 1 } })
