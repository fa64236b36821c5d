import { useNavigation } from "@react-navigation/native"
import { IconButton } from "components/controls/IconButton"
import { Caption } from "components/display/Caption"
import { Text } from "components/display/Text"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { type ReactElement, type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { sizes, spacing } from "styles/tokens"

import { Screen } from "./Screen"

type StackScreenProps = {
  title: string
  subtitle?: string
  /** An `IconButton` at the right of the header. */
  action?: ReactNode
  /** Defaults to the previous screen. */
  onBack?: () => void
  children: ReactNode
}

/** The frame of a pushed screen: a back button and a centred title. */
export function StackScreen({
  title,
  subtitle,
  action,
  onBack,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()

  // The browser tab shows this title.
  useEffect(() => navigation.setOptions({ title }), [navigation, title])

  return (
    <Screen>
      <View style={[styles.header, layout.divider]}>
        <IconButton
          icon={ChevronLeft}
          accessibilityLabel={t("common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <View style={layout.fill}>
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Caption align="center" numberOfLines={2}>
              {subtitle}
            </Caption>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.xs,
  },
  action: { minWidth: sizes.touchTarget },
})
