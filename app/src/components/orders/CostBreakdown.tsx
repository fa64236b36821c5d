import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency, formatLiters } from "@matula/domain/format/numbers"
import { calculateTotalCents, listCostLines } from "@matula/domain/orders/cost"
import type { OrderQuantities } from "@matula/domain/orders/quantities"
import type { MealPrices } from "@matula/domain/settings/schemas"
import { AmountRow } from "components/display/AmountRow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { spacing } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"

import { formatCostLine } from "./formatCostLine"

type CostBreakdownProps = {
  quantities: OrderQuantities
  pricesCents: MealPrices
  hidesIce?: boolean
}

export function CostBreakdown({
  quantities,
  pricesCents,
  hidesIce = false,
}: CostBreakdownProps): ReactElement {
  const { t } = useTranslation()
  const { iceLiters, iceBottles } = quantities
  return (
    <View>
      {listCostLines(quantities, pricesCents).map((line) => (
        <AmountRow
          key={line.meal}
          label={formatCostLine(line)}
          value={formatCurrency(line.totalCents)}
        />
      ))}
      {iceLiters > 0 && !hidesIce && (
        <AmountRow
          label={t("orders.ice")}
          value={joinDetails(
            formatLiters(iceLiters),
            formatCount(iceBottles, "bottle")
          )}
        />
      )}
      <View style={[layout.divider, styles.divider]} />
      <AmountRow
        isTotal
        label={t("common.total")}
        value={formatCurrency(calculateTotalCents(quantities, pricesCents))}
      />
    </View>
  )
}

const styles = StyleSheet.create({ divider: { marginVertical: spacing.xs } })
