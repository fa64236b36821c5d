import { Text } from "components/display/Text"
import type { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { sizes, spacing } from "styles/tokens"

import { CompanySwitcher } from "./CompanySwitcher"
import { ProfileButton } from "./ProfileButton"
import { Screen } from "./Screen"

type TabScreenProps = {
  title: string
  /** The line below the title. Defaults to the company switcher. */
  subtitle?: ReactNode
  /** Shown beside the title, before the profile button. */
  action?: ReactNode
  children: ReactNode
}

/** The frame of a screen in the tab bar: a large title over its content. */
export function TabScreen({
  title,
  subtitle = <CompanySwitcher />,
  action,
  children,
}: TabScreenProps): ReactElement {
  return (
    <Screen edges={["top", "left", "right"]}>
      <View style={styles.header}>
        <View style={[layout.row, styles.titleRow]}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            style={layout.fill}
          >
            {title}
          </Text>
          {action}
          <ProfileButton />
        </View>
        {subtitle}
      </View>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  titleRow: { minHeight: sizes.touchTarget },
})
