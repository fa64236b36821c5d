import { formatCount } from "@matula/domain/format/counts"
import { formatNumber, formatPercent } from "@matula/domain/format/numbers"
import { Tag } from "components/display/Tag"
import { CostRow } from "components/reports/CostRow"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import AlarmClock from "lucide-react-native/icons/alarm-clock"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import type { BreakdownItem } from "../breakdownItems"
import { useOpenBreakdownItem } from "../useOpenBreakdownItem"
import { MealAmounts } from "./MealAmounts"

export function BreakdownRow({ item }: { item: BreakdownItem }): ReactElement {
  const { t } = useTranslation()
  const openItem = useOpenBreakdownItem()
  const hasSeveralCompanies = useSelectedCompany().companyIds.length > 1
  const { name, totalCents, readyOrderCount = 0, onTimeOrderCount = 0 } = item

  if (item.orderCount === 0) {
    return (
      <CostRow
        title={name}
        subtitle={t("reports.breakdowns.noOrders")}
        totalCents={totalCents}
      />
    )
  }
  return (
    <CostRow
      title={name}
      subtitle={joinDetails(
        hasSeveralCompanies &&
          item.companyName &&
          truncateName(item.companyName),
        item.registration
          ? t("common.registration", { registration: item.registration })
          : formatCount(item.orderCount, "order")
      )}
      totalCents={totalCents}
      onPress={() => openItem(item)}
    >
      <MealAmounts byMeal={item.byMeal} />
      {readyOrderCount > 0 && (
        <View style={layout.row}>
          <Tag
            tone="neutral"
            icon={AlarmClock}
            label={t("reports.breakdowns.onTime", {
              percent: formatPercent(onTimeOrderCount / readyOrderCount),
              onTimeCount: formatNumber(onTimeOrderCount),
              readyCount: formatNumber(readyOrderCount),
            })}
          />
        </View>
      )}
    </CostRow>
  )
}
