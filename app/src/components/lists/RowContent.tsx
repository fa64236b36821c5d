import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { type ColorName, sizes, spacing } from "styles/tokens"

export type RowContentProps = {
  title: string
  subtitle?: string
  titleColor?: ColorName
  subtitleColor?: ColorName
  leading?: ReactNode
  trailing?: ReactNode
  /** Shown below the subtitle, such as status tags. */
  children?: ReactNode
}

/** The layout that `ListRow` and `SelectionRow` share. */
export function RowContent({
  title,
  subtitle,
  titleColor,
  subtitleColor = "textSecondary",
  leading,
  trailing,
  children,
}: RowContentProps): ReactElement {
  return (
    <View style={styles.row}>
      {leading}
      <View style={layout.fill}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Caption color={subtitleColor}>{subtitle}</Caption>
        )}
        {Boolean(children) && (
          <View style={[layout.wrappingRow, styles.details]}>{children}</View>
        )}
      </View>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.rowHeight,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  details: { marginVertical: spacing.xs, rowGap: spacing.xs },
})
