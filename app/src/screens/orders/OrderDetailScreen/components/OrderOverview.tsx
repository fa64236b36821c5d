import { formatCount } from "@matula/domain/format/counts"
import type { Order } from "@matula/domain/orders/schemas"
import { Caption } from "components/display/Caption"
import { SectionTitle } from "components/display/SectionTitle"
import { Tag } from "components/display/Tag"
import { Text } from "components/display/Text"
import { Notice } from "components/feedback/Notice"
import { OrderStatusChip } from "components/orders/OrderStatusChip"
import { OverdueTag } from "components/orders/OverdueTag"
import { QuantityFigures } from "components/orders/QuantityFigures"
import { OrderRatingSection } from "components/ratings/OrderRatingSection"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import MessageSquareText from "lucide-react-native/icons/message-square-text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { layout } from "styles/layout"
import { joinDetails } from "utils/joinDetails"

import { styles } from "../styles"
import { OrderCalculation } from "./OrderCalculation"
import { Timeline } from "./Timeline"

export function OrderOverview({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation()
  const company = useSelectedCompany()
  const guestCount = order.people.filter(
    (person) => person.teamId !== order.teamId
  ).length
  const isRestaurant = company.role === "restaurant"
  const needsCompanyName = !isRestaurant && company.id !== order.companyId

  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <View style={layout.shrink}>
          <Text variant="heading">
            {isRestaurant ? order.companyName : order.supplierName}
          </Text>
          <Caption>
            {joinDetails(
              needsCompanyName && order.companyName,
              order.frontName,
              order.teamName
            )}
          </Caption>
        </View>
        <View style={layout.row}>
          <OrderStatusChip status={order.status} />
          <OverdueTag order={order} />
        </View>
      </View>
      <QuantityFigures quantities={order} />
      {order.note !== null && (
        <Notice icon={MessageSquareText} message={order.note} />
      )}
      <OrderRatingSection order={order} />
      <Timeline order={order} />
      <OrderCalculation order={order} />
      <SectionTitle
        title={formatCount(order.people.length, "person")}
        action={
          guestCount > 0 && (
            <Tag
              tone="info"
              label={t("orders.guests", { count: guestCount })}
            />
          )
        }
      />
    </View>
  )
}
