import { formatCount } from "@matula/domain/format/counts"
import { formatCurrency } from "@matula/domain/format/numbers"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { Text } from "components/display/Text"
import { ListRow } from "components/lists/ListRow"
import { useOpenOrder } from "hooks/useOpenOrder"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import { memo, type ReactElement } from "react"
import { StyleSheet } from "react-native"
import { joinDetails } from "utils/joinDetails"
import { preventLineBreaks } from "utils/preventLineBreaks"
import { truncateName } from "utils/truncateName"

import { formatOrderTitle } from "./formatOrderTitle"
import { OrderStatusChip } from "./OrderStatusChip"
import { OverdueTag } from "./OverdueTag"

type OrderRowProps = {
  order: OrderSummary
  /** Leaves out the front and its company, for a list of one front. */
  hidesFront?: boolean
}

export const OrderRow = memo(function OrderRow({
  order,
  hidesFront = false,
}: OrderRowProps): ReactElement {
  const openOrder = useOpenOrder()
  const hasSeveralCompanies = useSelectedCompany().companyIds.length > 1
  const isCancelled = order.status === "cancelled"

  return (
    <ListRow
      title={formatOrderTitle(order)}
      subtitle={joinDetails(
        !hidesFront && hasSeveralCompanies && truncateName(order.companyName),
        !hidesFront && truncateName(order.frontName),
        preventLineBreaks(formatCount(order.people.length, "person")),
        order.requestedTime
      )}
      onPress={() => openOrder(order.id)}
    >
      <OrderStatusChip status={order.status} />
      <OverdueTag order={order} />
      <Text
        variant="bodyStrong"
        color={isCancelled ? "textSecondary" : "text"}
        style={[styles.total, isCancelled && styles.cancelledTotal]}
      >
        {formatCurrency(order.totalCents)}
      </Text>
    </ListRow>
  )
})

const styles = StyleSheet.create({
  total: { marginLeft: "auto" },
  cancelledTotal: { textDecorationLine: "line-through" },
})
