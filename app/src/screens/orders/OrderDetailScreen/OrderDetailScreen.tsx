import { formatDate } from "@matula/domain/format/dates"
import { orderTypeLabels } from "@matula/domain/format/labels"
import type { StaticScreenProps } from "@react-navigation/native"
import { QueryContent } from "components/feedback/QueryContent"
import { StackScreen } from "components/layout/StackScreen"
import { List } from "components/lists/List"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetOrderQuery } from "services/api/orders"
import { joinDetails } from "utils/joinDetails"

import { OrderActions } from "./components/OrderActions"
import { OrderOverview } from "./components/OrderOverview"
import { OrderPersonRow } from "./components/OrderPersonRow"

export function OrderDetailScreen({
  route,
}: StaticScreenProps<{ orderId: string }>): ReactElement {
  const { t } = useTranslation()
  const query = useGetOrderQuery(route.params.orderId)
  const loadedOrder = query.currentData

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
            {/* The key closes an open confirmation when the status changes. */}
            <OrderActions key={order.status} order={order} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  )
}
