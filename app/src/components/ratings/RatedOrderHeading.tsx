import { formatDate } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { Rating } from "@matula/domain/ratings/schemas"
import { Touchable } from "components/controls/Touchable"
import { Caption } from "components/display/Caption"
import { Icon } from "components/display/Icon"
import { Text } from "components/display/Text"
import { useOpenOrder } from "hooks/useOpenOrder"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import { layout } from "styles/layout"
import { sizes } from "styles/tokens"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

/** Names a rating's order, and opens it. */
export function RatedOrderHeading({
  rating: { orderId, order },
}: {
  rating: Rating
}): ReactElement {
  const { t } = useTranslation()
  const openOrder = useOpenOrder()
  const isRestaurant = useSelectedCompany().role === "restaurant"
  return (
    <Touchable
      onPress={() => openOrder(orderId)}
      style={[layout.row, styles.button]}
    >
      <View style={layout.fill}>
        <Text variant="bodyStrong">
          {joinDetails(
            t("orders.detailTitle", { orderNumber: order.orderNumber }),
            formatDate(order.serviceDate)
          )}
        </Text>
        <Caption>
          {joinDetails(
            truncateName(isRestaurant ? order.companyName : order.supplierName),
            orderTypeLabels[order.type]
          )}
        </Caption>
        <Caption>
          {joinDetails(
            truncateName(order.frontName),
            truncateName(order.teamName)
          )}
        </Caption>
      </View>
      <Icon icon={ChevronRight} color="textSecondary" size={20} />
    </Touchable>
  )
}

const styles = StyleSheet.create({ button: { minHeight: sizes.touchTarget } })
