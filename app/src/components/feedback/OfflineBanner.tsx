import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { selectIsOffline } from "store/connection/slice"
import { useAppSelector } from "store/hooks"
import { layout } from "styles/layout"
import { colors, spacing } from "styles/tokens"

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation()
  const isOffline = useAppSelector(selectIsOffline)
  if (!isOffline) {
    return null
  }
  return (
    <View role="status" aria-live="polite" style={[layout.row, styles.banner]}>
      <Icon icon={WifiOff} color="onPrimary" size={16} />
      <Text variant="captionStrong" color="onPrimary">
        {t("common.offline")}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: "center",
    padding: spacing.xs,
    backgroundColor: colors.neutral,
  },
})
