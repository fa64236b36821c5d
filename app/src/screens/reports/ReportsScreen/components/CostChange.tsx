import {
  calculateCostChange,
  describeCostChange,
} from "@matula/domain/reports/costChange"
import type { Report } from "@matula/domain/reports/schemas"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { useClock } from "hooks/useClock"
import TrendingDown from "lucide-react-native/icons/trending-down"
import TrendingUp from "lucide-react-native/icons/trending-up"
import type { ReactElement } from "react"
import { View } from "react-native"
import { layout } from "styles/layout"

/** The colour is neutral: a higher cost may only mean more people at work. */
export function CostChange({ report }: { report: Report }): ReactElement {
  const { today } = useClock()
  const change = calculateCostChange(report, today) ?? 0
  return (
    <View style={layout.row}>
      {change !== 0 && (
        <Icon
          icon={change > 0 ? TrendingUp : TrendingDown}
          color="textSecondary"
          size={16}
        />
      )}
      <Caption style={layout.shrink}>
        {describeCostChange(report, today)}
      </Caption>
    </View>
  )
}
