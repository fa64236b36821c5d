import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { colors, radii, spacing } from "styles/tokens"

export function Skeleton({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.container}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, layout.divider]}>
          <View
            style={[
              styles.line,
              index % 2 === 0 ? styles.longLine : styles.mediumLine,
            ]}
          />
          <View style={[styles.line, styles.shortLine]} />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, overflow: "hidden" },
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  line: {
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceDisabled,
  },
  longLine: { width: "72%" },
  mediumLine: { width: "56%" },
  shortLine: { width: "36%" },
})
