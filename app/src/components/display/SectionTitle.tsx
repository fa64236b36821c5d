import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"

import { Text } from "./Text"

type SectionTitleProps = { title: string; action?: ReactNode }

export function SectionTitle({
  title,
  action,
}: SectionTitleProps): ReactElement {
  return (
    <View style={[layout.row, styles.container]}>
      <Text role="heading" variant="heading" style={layout.fill}>
        {title}
      </Text>
      {action}
    </View>
  )
}

const styles = StyleSheet.create({ container: { marginTop: spacing.xs } })
