import type { OrderSummary } from "@matula/domain/orders/schemas"
import { UNFINISHED_STATUSES } from "@matula/domain/orders/status"
import { addCalendarDays } from "@matula/domain/time/calendar"
import { SectionTitle } from "components/display/SectionTitle"
import { EmptyState } from "components/feedback/EmptyState"
import { NotificationNotice } from "components/feedback/NotificationNotice"
import { ListWithCollapsedOrders } from "components/orders/ListWithCollapsedOrders"
import { usePressGuard } from "components/orders/usePressGuard"
import { useClock } from "hooks/useClock"
import { useCollapsedOrders } from "hooks/useCollapsedOrders"
import { useSelectedCompany } from "hooks/useSelectedCompany"
import ChefHat from "lucide-react-native/icons/chef-hat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { joinDetails } from "utils/joinDetails"

import { buildQueueRows, type QueueRow, toOrderRows } from "../buildQueueRows"
import { styles } from "../styles"
import { OtherCompanyNotice } from "./OtherCompanyNotice"
import { PreparationTotals } from "./PreparationTotals"
import { QueueCard } from "./QueueCard"

type QueueListProps = {
  /** Both lists cover every company that the restaurant serves. */
  openOrders: OrderSummary[]
  pendingOrders: OrderSummary[]
  onRefresh: () => unknown
}

export function QueueList({
  openOrders,
  pendingOrders,
  onRefresh,
}: QueueListProps): ReactElement {
  const { t } = useTranslation()
  const { today } = useClock()
  const { companyIds } = useSelectedCompany()
  const earlier = useCollapsedOrders({
    companyId: companyIds,
    status: UNFINISHED_STATUSES,
    endDate: addCalendarDays(today, -1),
  })
  const earlierCount = `${earlier.orders.length}${earlier.hasNextPage ? "+" : ""}`

  const orders = openOrders.filter((order) =>
    companyIds.includes(order.companyId)
  )
  const rows = buildQueueRows(orders, today)
  const earlierRows = toOrderRows(earlier.orders)
  const visibleRows = earlier.isExpanded ? [...rows, ...earlierRows] : rows
  const pressGuardStyle = usePressGuard(
    visibleRows
      .map((row) => (row.kind === "order" ? row.key + row.order.status : ""))
      .join("")
  )

  function renderRow(row: QueueRow): ReactElement {
    switch (row.kind) {
      case "order":
        return (
          <View style={pressGuardStyle}>
            <QueueCard order={row.order} />
          </View>
        )
      case "heading":
        return (
          <View style={styles.heading}>
            <SectionTitle
              title={joinDetails(
                t(`queue.sections.${row.key}`),
                String(row.orderCount)
              )}
            />
          </View>
        )
      case "emptyToday":
        return (
          <EmptyState
            icon={ChefHat}
            title={t("queue.empty.title")}
            message={t("queue.empty.message")}
          />
        )
    }
  }

  return (
    <ListWithCollapsedOrders
      rows={rows}
      section={earlier}
      sectionTitle={joinDetails(t("queue.sections.earlier"), earlierCount)}
      sectionRows={earlierRows}
      renderRow={renderRow}
      onRefresh={onRefresh}
      header={
        <View style={styles.header}>
          <NotificationNotice />
          <OtherCompanyNotice
            orders={pendingOrders.filter(
              (order) => !companyIds.includes(order.companyId)
            )}
          />
          <PreparationTotals
            orders={orders.filter((order) => order.serviceDate === today)}
          />
        </View>
      }
    />
  )
}
