import { describeCostChange } from "@matula/domain/reports/describeCostChange"
import type { Report } from "@matula/domain/reports/schemas"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import type { ReactElement } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"

/** The colour is neutral: a higher cost may only mean more people at work. */
export function CostChange({ report }: { report: Report }): ReactElement {
  const { totalCents, previousTotalCents } = report
  const hasTrend = previousTotalCents > 0 && totalCents !== previousTotalCents
  return (
    <View style={layout.row}>
      {hasTrend && (
        <Icon
          icon={totalCents > previousTotalCents ? TrendingUp : TrendingDown}
          color="textSecondary"
          size={16}
        />
      )}
      <Caption style={layout.shrink}>{describeCostChange(report)}</Caption>
    </View>
  )
}
