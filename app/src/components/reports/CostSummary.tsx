import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import type { PeriodTotals } from "@matula/domain/reports/schemas"
import { getPickupLabel } from "@matula/domain/reports/statement"
import { Caption } from "components/display/Caption"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { type Tile, TileGrid } from "./TileGrid"
import { TotalCost } from "./TotalCost"
import { useOpenReportOrders } from "./useOpenReportOrders"

type CostSummaryProps = {
  label: string
  totals: PeriodTotals
  /** Shown below the total. */
  children?: ReactNode
}

/** The period's total, split into picked up and not yet picked up. */
export function CostSummary({
  label,
  totals: { orderCount, totalCents, pickedUp, notPickedUp },
  children,
}: CostSummaryProps): ReactElement {
  const { t } = useTranslation()
  const openOrders = useOpenReportOrders()
  const tiles: Tile[] = [
    {
      label: getPickupLabel(true),
      value: formatCurrency(pickedUp.totalCents),
      ...(pickedUp.orderCount > 0 && {
        onPress: () =>
          openOrders(t("reports.pickedUpOrders"), { status: ["picked_up"] }),
      }),
    },
    {
      label: getPickupLabel(false),
      value: formatCurrency(notPickedUp.totalCents),
      ...(notPickedUp.orderCount > 0 && {
        tone: "warning",
        onPress: () =>
          openOrders(t("reports.notPickedUpOrders"), {
            status: UNFINISHED_STATUSES,
          }),
      }),
    },
  ]

  return (
    <View style={layout.stack}>
      <View>
        <Caption>
          {joinDetails(label, formatCount(orderCount, "order"))}
        </Caption>
        <TotalCost cents={totalCents} />
        {children}
      </View>
      <TileGrid tiles={tiles} />
    </View>
  )
}
