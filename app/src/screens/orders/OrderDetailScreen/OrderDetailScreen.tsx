import { formatDate } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { StaticScreenProps } from "@react-navigation/native"
import { IconButton } from "components/controls/IconButton"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { List } from "components/lists/List"
import { useDisclosure } from "hooks/useDisclosure"
import Share2 from "lucide-react-native/icons/share-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetOrderQuery } from "services/api/orders"
import { joinDetails } from "utils/joinDetails"

import { OrderActions } from "./components/OrderActions"
import { OrderOverview } from "./components/OrderOverview"
import { OrderPersonRow } from "./components/OrderPersonRow"
import { ShareOrderSheet } from "./components/ShareOrderSheet"

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation()
  const query = useGetOrderQuery(route.params.orderId)
  const loadedOrder = query.currentData
  const shareSheet = useDisclosure()

  return (
    <StackScreen
      title={
        loadedOrder
          ? t("orders.detailTitle", { orderNumber: loadedOrder.orderNumber })
          : t("orders.untitledDetail")
      }
      subtitle={
        loadedOrder &&
        joinDetails(
          orderTypeLabels[loadedOrder.type],
          formatDate(loadedOrder.serviceDate)
        )
      }
      action={
        loadedOrder && (
          <IconButton
            icon={Share2}
            accessibilityLabel={t("orders.share.title")}
            onPress={shareSheet.open}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(order) => (
          <>
            <List
              data={order.people}
              keyExtractor={(person) => person.employeeId}
              renderItem={({ item }) => (
                <OrderPersonRow order={order} person={item} />
              )}
              ListHeaderComponent={<OrderOverview order={order} />}
              onRefresh={query.refetch}
            />
            <OrderActions order={order} />
            {shareSheet.isOpen && (
              <ShareOrderSheet order={order} onClose={shareSheet.close} />
            )}
          </>
        )}
      </QueryContent>
    </StackScreen>
  )
}
