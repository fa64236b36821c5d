import { formatCount } from "@matula/domain/format/counts"
import { formatList } from "@matula/domain/format/formatList"
import { orderTypeLabels } from "@matula/domain/format/labels"
import { formatCurrency, formatLiters } from "@matula/domain/format/numbers"
import { calculateTotalCents } from "@matula/domain/orders/cost"
import type { OrderType } from "@matula/domain/orders/enums"
import {
  calculateOrderQuantities,
  getMealQuantity,
} from "@matula/domain/orders/quantities"
import type { Settings } from "@matula/domain/settings/schemas"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Text } from "components/display/Text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"

const PEOPLE_COUNT = 7

type OrderExampleProps = { settings: Settings; orderType: OrderType }

/** What an order of `orderType` would contain and cost under `settings`. */
export function OrderExample({
  settings,
  orderType,
}: OrderExampleProps): ReactElement {
  const { t } = useTranslation()
  const { mealsByType, pricesCents } = settings
  const quantities = calculateOrderQuantities(PEOPLE_COUNT, orderType, settings)
  const items = mealsByType[orderType].map((meal) =>
    formatCount(getMealQuantity(quantities, meal), meal)
  )
  if (quantities.iceLiters > 0) {
    items.push(
      t("settings.example.ice", {
        liters: formatLiters(quantities.iceLiters),
        bottles: formatCount(quantities.iceBottles, "bottle"),
      })
    )
  }

  return (
    <Card accessible aria-live="polite">
      <View style={layout.row}>
        <Caption style={layout.fill}>
          {t("settings.example.title", {
            orderType: orderTypeLabels[orderType],
          })}
        </Caption>
        {pricesCents && (
          <Text variant="bodyBold">
            {formatCurrency(calculateTotalCents(quantities, pricesCents))}
          </Text>
        )}
      </View>
      <Text>
        {t("settings.example.text", {
          people: formatCount(PEOPLE_COUNT, "person"),
          items: formatList(items),
        })}
      </Text>
    </Card>
  )
}
