import { ProgressBar } from "components/display/ProgressBar"
import { Text } from "components/display/Text"
import { Skeleton } from "components/feedback/Skeleton"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, View } from "react-native"
import { layout } from "styles/layout"
import { colors } from "styles/tokens"

import { styles } from "../styles"

type ImportProgressProps = {
  step: "reading" | "checking"
  /** From 0 to 1. Reading a file is one call, which reports no fraction. */
  fraction?: number
}

export function ImportProgress({
  step,
  fraction,
}: ImportProgressProps): ReactElement {
  const { t } = useTranslation()
  const label = t(`imports.progress.${step}`)
  return (
    <View style={styles.progress}>
      <View role="status" aria-live="polite" style={layout.row}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="bodyStrong">{label}</Text>
      </View>
      {fraction !== undefined && (
        <ProgressBar fraction={fraction} accessibilityLabel={label} />
      )}
      <Skeleton rowCount={4} />
    </View>
  )
}
