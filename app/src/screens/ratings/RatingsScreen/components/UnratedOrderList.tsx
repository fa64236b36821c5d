import type { OrderSummary } from "@matula/domain/orders/schemas"
import { ExpandButton } from "components/controls/ExpandButton"
import { EmptyState } from "components/feedback/EmptyState"
import { List } from "components/lists/List"
import { DateHeading } from "components/orders/DateHeading"
import groupBy from "lodash/groupBy"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import {
  type OrderFilters,
  useListOrdersInfiniteQuery,
} from "services/api/orders"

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
  const [isExpanded, setIsExpanded] = useState(false)
  const olderQuery = useListOrdersInfiniteQuery(olderOrderFilters)
  const olderOrders =
    olderQuery.currentData?.pages.flatMap((page) => page.items) ?? []

  const rows = toRowsByDate(recentOrders)
  if (rows.length === 0) {
    rows.push({ kind: "empty", key: "empty" })
  }
  if (olderOrders.length > 0) {
    rows.push({ kind: "olderToggle", key: "olderToggle" })
  }
  if (isExpanded) {
    rows.push(...toRowsByDate(olderOrders))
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
            isExpanded={isExpanded}
            onChange={setIsExpanded}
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
      onEndReached={() =>
        isExpanded && olderQuery.hasNextPage && olderQuery.fetchNextPage()
      }
    />
  )
}
