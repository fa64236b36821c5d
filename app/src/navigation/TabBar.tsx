import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import { Logo } from "components/display/Logo"
import { Text } from "components/display/Text"
import { useIsKeyboardVisible } from "hooks/useIsKeyboardVisible"
import { useIsWideLayout } from "hooks/useIsWideLayout"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { useQueue } from "screens/orders/QueueScreen/useQueue"
import { useRatingBadgeCounts } from "screens/ratings/useRatingBadgeCounts"
import { layout } from "styles/layout"
import { colors, spacing } from "styles/tokens"

import { TabBarItem, type TabName } from "./TabBarItem"

/** A bottom bar on a phone and a left rail on a wide screen. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation()
  const isRail = useIsWideLayout()
  const isKeyboardVisible = useIsKeyboardVisible()
  const badgeCounts: Partial<Record<TabName, number>> = {
    Queue: useQueue().pendingOrders.length,
    ...useRatingBadgeCounts(),
  }

  if (isKeyboardVisible && !isRail) {
    return null
  }
  return (
    <View
      role="navigation"
      style={[
        isRail ? styles.rail : styles.bar,
        { paddingBottom: insets.bottom },
      ]}
    >
      {isRail && (
        <View style={[layout.row, styles.brand, { marginTop: insets.top }]}>
          <Logo size={40} />
          <Text variant="figure">{t("common.appName")}</Text>
        </View>
      )}
      <View role="tablist" style={!isRail && styles.barItems}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            name={route.name as TabName}
            badgeCount={badgeCounts[route.name as TabName] ?? 0}
            isSelected={index === state.index}
            isInRail={isRail}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  barItems: { flexDirection: "row" },
  rail: {
    width: 232,
    paddingHorizontal: spacing.md,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  brand: { paddingHorizontal: spacing.xs, paddingVertical: spacing.lg },
})
