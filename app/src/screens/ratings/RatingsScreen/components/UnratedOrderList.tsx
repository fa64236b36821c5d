import type { OrderSummary } from "@matula/domain/orders/schemas"
import { EmptyState } from "components/feedback/EmptyState"
import { DateHeading } from "components/orders/DateHeading"
import { ListWithCollapsedOrders } from "components/orders/ListWithCollapsedOrders"
import { useCollapsedOrders } from "hooks/useCollapsedOrders"
import groupBy from "lodash/groupBy"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { OrderFilters } from "services/api/orders"

import { UnratedOrderRow } from "./UnratedOrderRow"

type Row =
  | { kind: "order"; key: string; order: OrderSummary }
  | { kind: "date" | "empty"; key: string }

type UnratedOrderListProps = {
  recentOrders: OrderSummary[]
  olderOrderFilters: OrderFilters
  onRefresh: () => unknown
}

function toRowsByDate(orders: OrderSummary[]): Row[] {
  return Object.entries(groupBy(orders, "serviceDate")).flatMap<Row>(
    ([date, dateOrders]) => [
      { kind: "date", key: date },
      ...dateOrders.map<Row>((order) => ({
        kind: "order",
        key: order.id,
        order,
      })),
    ]
  )
}

export function UnratedOrderList({
  recentOrders,
  olderOrderFilters,
  onRefresh,
}: UnratedOrderListProps): ReactElement {
  const { t } = useTranslation()
  const older = useCollapsedOrders(olderOrderFilters)

  const rows = toRowsByDate(recentOrders)
  if (rows.length === 0) {
    rows.push({ kind: "empty", key: "empty" })
  }

  function renderRow(row: Row): ReactElement {
    switch (row.kind) {
      case "order":
        return <UnratedOrderRow order={row.order} />
      case "date":
        return <DateHeading date={row.key} />
      case "empty":
        return (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t("ratings.empty.unratedTitle")}
            message={t("ratings.empty.unrated")}
          />
        )
    }
  }

  return (
    <ListWithCollapsedOrders
      rows={rows}
      section={older}
      sectionTitle={t("ratings.lists.older")}
      sectionRows={toRowsByDate(older.orders)}
      renderRow={renderRow}
      onRefresh={onRefresh}
    />
  )
}
