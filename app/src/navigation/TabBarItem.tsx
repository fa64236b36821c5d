import { Touchable } from "components/controls/Touchable"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import ChartColumn from "lucide-react-native/icons/chart-column"
import ChefHat from "lucide-react-native/icons/chef-hat"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import IdCard from "lucide-react-native/icons/id-card"
import KeyRound from "lucide-react-native/icons/key-round"
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard"
import Network from "lucide-react-native/icons/network"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import RotateCcwClock from "lucide-react-native/icons/rotate-ccw-clock"
import Settings from "lucide-react-native/icons/settings"
import Star from "lucide-react-native/icons/star"
import User from "lucide-react-native/icons/user"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { colors, radii, sizes, spacing } from "styles/tokens"
import { fonts } from "styles/typography"

const MAX_BADGE_COUNT = 99

const tabIcons = {
  Today: ClipboardCheck,
  Queue: ChefHat,
  Dashboard: LayoutDashboard,
  Employees: IdCard,
  Organization: Network,
  Memberships: KeyRound,
  Settings,
  Orders: ReceiptText,
  History: RotateCcwClock,
  Ratings: Star,
  Feedback: Star,
  Reports: ChartColumn,
  ProfileTab: User,
}
export type TabName = keyof typeof tabIcons

type TabBarItemProps = {
  name: TabName
  badgeCount: number
  isSelected: boolean
  isInRail: boolean
  onPress: () => void
}

export function TabBarItem({
  name,
  badgeCount,
  isSelected,
  isInRail,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation()
  const label = t(`tabs.${name}`)
  const color = isSelected ? "primary" : "textSecondary"

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t("tabs.labelWithBadge", { label, count: badgeCount })
          : label
      }
      onPress={onPress}
      style={
        isInRail
          ? [styles.railItem, isSelected && styles.selectedRailItem]
          : styles.barItem
      }
    >
      <View>
        <Icon icon={tabIcons[name]} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="tag"
              color="onPrimary"
              allowFontScaling={false}
              numberOfLines={1}
            >
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isInRail ? "body" : "small"}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // Items grow from their label's width, so "Funcionários" fits at 320 px.
  barItem: {
    flexGrow: 1,
    minWidth: sizes.rowHeight,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  railItem: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  selectedRailItem: { backgroundColor: colors.primaryTint },
  selectedLabel: { fontFamily: fonts.bold },
  badge: {
    position: "absolute",
    top: -6,
    left: 14,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
})
