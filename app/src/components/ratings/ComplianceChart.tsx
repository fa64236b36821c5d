import { calculateCompliancePercent } from "@matula/domain/ratings/calculateCompliancePercent"
import {
  CRITERION_CODES,
  criterionLabels,
} from "@matula/domain/ratings/criteria"
import type { Compliance } from "@matula/domain/ratings/schemas"
import { Caption } from "components/display/Caption"
import { ProgressBar } from "components/display/ProgressBar"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import type { Tone } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

const MIN_SUCCESS_PERCENT = 90
const MIN_WARNING_PERCENT = 75

type ComplianceChartProps = {
  title: string
  /** Precedes the number of ratings. */
  subtitle?: string
  compliance: Compliance
}

function getTone(percent: number): Tone {
  if (percent >= MIN_SUCCESS_PERCENT) {
    return "success"
  }
  return percent >= MIN_WARNING_PERCENT ? "warning" : "error"
}

function ComplianceBar({
  label,
  percent,
}: {
  label: string
  percent: number
}): ReactElement {
  const tone = getTone(percent)
  return (
    <View style={layout.row}>
      <Text aria-hidden variant="caption" style={styles.label}>
        {label}
      </Text>
      <View style={layout.fill}>
        <ProgressBar
          accessibilityLabel={label}
          fraction={percent / 100}
          color={tone}
        />
      </View>
      <Text
        aria-hidden
        variant="captionStrong"
        color={tone}
        align="right"
        style={styles.percent}
      >
        {percent}%
      </Text>
    </View>
  )
}

/** The share of compliant ratings for each criterion. */
export function ComplianceChart({
  title,
  subtitle,
  compliance: { ratingCount, compliantCounts },
}: ComplianceChartProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={layout.tightStack}>
      <View>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Caption>
          {joinDetails(
            subtitle && truncateName(subtitle),
            t("ratings.count", { count: ratingCount })
          )}
        </Caption>
      </View>
      {CRITERION_CODES.map((code) => (
        <ComplianceBar
          key={code}
          label={criterionLabels[code]}
          percent={calculateCompliancePercent(
            compliantCounts[code],
            ratingCount
          )}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  label: { width: 148 },
  percent: { minWidth: 40 },
})
