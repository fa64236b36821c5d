import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { colors, spacing } from "styles/tokens"

/** A full-width band above a group of rows in a `List`. */
export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" style={styles.heading}>
      {title}
    </Text>
  )
}

const styles = StyleSheet.create({
  heading: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceMuted,
  },
})
