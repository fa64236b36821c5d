import { formatMonthName } from "@matula/domain/format/dates"
import { formatList } from "@matula/domain/format/formatList"
import { mealLabels } from "@matula/domain/format/labels"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { MealHistoryEntry } from "@matula/domain/mealHistory/schemas"
import { listIncludedMeals } from "@matula/domain/orders/quantities"
import { Tag } from "components/display/Tag"
import { Text } from "components/display/Text"
import { ListRow } from "components/lists/ListRow"
import { OrderStatusChip } from "components/orders/OrderStatusChip"
import { useOpenOrder } from "hooks/useOpenOrder"
import capitalize from "lodash/capitalize"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import { styles } from "../styles"

/** "Café e almoço" */
function formatMeals(entry: MealHistoryEntry): string {
  const meals = listIncludedMeals(entry)
  return capitalize(formatList(meals.map((meal) => mealLabels[meal])))
}

export function MealHistoryRow({
  entry,
}: {
  entry: MealHistoryEntry
}): ReactElement {
  const { t } = useTranslation()
  const openOrder = useOpenOrder()
  const { serviceDate, status, isGuest } = entry
  const isPickedUp = status === "picked_up"
  const isCancelled = status === "cancelled"

  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <Text variant="heading">{serviceDate.slice(-2)}</Text>
          <Text variant="small" color="textSecondary">
            {formatMonthName(serviceDate).slice(0, 3)}
          </Text>
        </View>
      }
      title={formatMeals(entry)}
      subtitle={joinDetails(
        truncateName(entry.teamName),
        t("orders.number", { orderNumber: entry.orderNumber })
      )}
      trailing={
        <Text
          variant="bodyStrong"
          color={isCancelled ? "textSecondary" : "text"}
          style={isCancelled && styles.cancelledCost}
        >
          {formatCurrency(entry.totalCents)}
        </Text>
      }
      onPress={() => openOrder(entry.orderId)}
    >
      {(!isPickedUp || isGuest) && (
        <>
          {!isPickedUp && <OrderStatusChip status={status} />}
          {isGuest && (
            <Tag
              tone="info"
              icon={ArrowLeftRight}
              label={t("mealHistory.guest")}
            />
          )}
        </>
      )}
    </ListRow>
  )
}
