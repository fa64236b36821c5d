import {
  explainIce,
  explainPrices,
  ICE_RULES_TEXT,
} from "@matula/domain/orders/explanations"
import type { Order } from "@matula/domain/orders/schemas"
import { AmountRow } from "components/display/AmountRow"
import { Caption } from "components/display/Caption"
import { SectionTitle } from "components/display/SectionTitle"
import { CostBreakdown } from "components/orders/CostBreakdown"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { styles } from "../styles"

/** The cost and the ice, from the values frozen in the order. */
export function OrderCalculation({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <View style={styles.section}>
        <SectionTitle title={t("orders.cost")} />
        <CostBreakdown
          hidesIce
          quantities={order}
          pricesCents={order.pricesCents}
        />
        <Caption>{explainPrices(order)}</Caption>
      </View>
      {order.iceLiters > 0 && (
        <View style={styles.section}>
          <SectionTitle title={t("orders.ice")} />
          <View>
            {explainIce(order).map(({ operation, result }) => (
              <AmountRow key={operation} label={operation} value={result} />
            ))}
          </View>
          <Caption>{ICE_RULES_TEXT}</Caption>
        </View>
      )}
    </>
  )
}
