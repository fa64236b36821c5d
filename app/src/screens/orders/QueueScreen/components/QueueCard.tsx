import { formatDateWithWeekday } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import { isOverdue } from "@matula/domain/orders/schedule"
import type { OrderSummary } from "@matula/domain/orders/schemas"
import { getNextStatus } from "@matula/domain/orders/status"
import { useRecyclingState } from "@shopify/flash-list"
import { ExpandButton } from "components/controls/ExpandButton"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Card } from "components/display/Card"
import { Tag } from "components/display/Tag"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { AdvanceOrderButton } from "components/orders/AdvanceOrderButton"
import { OrderStatusChip } from "components/orders/OrderStatusChip"
import { OverdueTag } from "components/orders/OverdueTag"
import { QuantityFigures } from "components/orders/QuantityFigures"
import { useClock } from "hooks/useClock"
import { useOpenOrder } from "hooks/useOpenOrder"
import Calendar from "lucide-react-native/icons/calendar"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

import { styles } from "../styles"

export const QueueCard = memo(function QueueCard({
  order,
}: {
  order: OrderSummary
}): ReactElement {
  const { t } = useTranslation()
  const { now, today } = useClock()
  const openOrder = useOpenOrder()
  const [areNamesVisible, setAreNamesVisible] = useRecyclingState(false, [
    order.id,
  ])
  const { orderNumber } = order
  const isToday = order.serviceDate === today
  const nextStatus = getNextStatus("restaurant", order.status)

  return (
    <Card
      role="article"
      aria-label={t("orders.detailTitle", { orderNumber })}
      variant="outlined"
      style={styles.card}
    >
      <Touchable onPress={() => openOrder(order.id)} style={styles.cardHeading}>
        <View style={layout.fill}>
          <Text variant="bodyStrong">
            {joinDetails(
              truncateName(order.frontName),
              orderTypeLabels[order.type]
            )}
          </Text>
          <Caption>
            {joinDetails(
              truncateName(order.teamName),
              t("orders.number", { orderNumber })
            )}
          </Caption>
          <Caption numberOfLines={1}>{order.companyName}</Caption>
        </View>
        <View>
          <Text variant="heading" align="right">
            {order.requestedTime}
          </Text>
          <Caption align="right">{t("queue.pickup")}</Caption>
        </View>
      </Touchable>
      {(!isToday || isOverdue(order, now)) && (
        <View style={layout.wrappingRow}>
          {!isToday && (
            <Tag
              tone="primary"
              icon={Calendar}
              label={formatDateWithWeekday(order.serviceDate)}
            />
          )}
          {!isToday && <OrderStatusChip status={order.status} />}
          <OverdueTag order={order} />
        </View>
      )}
      <QuantityFigures hidesZeros quantities={order} />
      {order.note !== null && (
        <Notice icon={MessageSquareText} message={order.note} />
      )}
      <View style={styles.namesToggle}>
        <ExpandButton
          label={
            areNamesVisible
              ? t("queue.hideNames")
              : t("queue.showNames", { count: order.people.length })
          }
          isExpanded={areNamesVisible}
          onChange={setAreNamesVisible}
        />
      </View>
      {areNamesVisible && (
        <Text>
          {order.people
            .map((person, index) => `${index + 1}. ${person.nameSnapshot}`)
            .join("\n")}
        </Text>
      )}
      {nextStatus ? (
        // The key keeps a recycled card from showing another order's progress.
        <AdvanceOrderButton
          key={order.id}
          order={order}
          toStatus={nextStatus}
          variant={isToday ? "primary" : "secondary"}
        />
      ) : (
        <Caption>{t("queue.awaitingPickup")}</Caption>
      )}
    </Card>
  )
})
