import type { OrderSummary } from "@matula/domain/orders/schemas"
import { ExpandButton } from "components/controls/ExpandButton"
import { EmptyState } from "components/feedback/EmptyState"
import { List } from "components/lists/List"
import { DateHeading } from "components/orders/DateHeading"
import { useCollapsedOrders } from "hooks/useCollapsedOrders"
import groupBy from "lodash/groupBy"
import CircleCheck from "lucide-react-native/icons/circle-check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { OrderFilters } from "services/api/orders"

import { UnratedOrderRow } from "./UnratedOrderRow"

type Row =
  | { kind: "order"; key: string; order: OrderSummary }
  | { kind: "date" | "empty" | "olderToggle"; key: string }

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
  if (older.orders.length > 0) {
    rows.push({ kind: "olderToggle", key: "olderToggle" })
  }
  if (older.isExpanded) {
    rows.push(...toRowsByDate(older.orders))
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
      case "olderToggle":
        return (
          <ExpandButton
            label={t("ratings.lists.older")}
            isExpanded={older.isExpanded}
            onChange={older.setIsExpanded}
          />
        )
    }
  }

  return (
    <List
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      renderItem={({ item }) => renderRow(item)}
      onRefresh={onRefresh}
      onEndReached={older.loadNextPage}
    />
  )
}
