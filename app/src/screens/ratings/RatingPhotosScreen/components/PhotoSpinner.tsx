import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator } from "react-native"
import { colors } from "styles/tokens"

export function PhotoSpinner(): ReactElement {
  const { t } = useTranslation()
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      size="large"
      color={colors.onPrimary}
    />
  )
}
