import type { OrderSummary } from "@matula/domain/orders/schemas"
import sortBy from "lodash/sortBy"

const TODAY_SECTIONS = ["pending", "preparing", "ready"] as const

type Section = (typeof TODAY_SECTIONS)[number] | "upcoming"

export type QueueRow =
  | { kind: "heading"; key: Section; orderCount: number }
  | { kind: "order"; key: string; order: OrderSummary }
  | { kind: "emptyToday"; key: string }

export function toOrderRows(orders: OrderSummary[]): QueueRow[] {
  return orders.map((order) => ({ kind: "order", key: order.id, order }))
}

function buildSection(key: Section, orders: OrderSummary[]): QueueRow[] {
  if (orders.length === 0) {
    return []
  }
  const sortedOrders = sortBy(orders, [
    "serviceDate",
    "requestedTime",
    "createdAt",
  ])
  return [
    { kind: "heading", key, orderCount: orders.length },
    ...toOrderRows(sortedOrders),
  ]
}

/** Today's orders grouped by status, then those of later dates. */
export function buildQueueRows(
  orders: OrderSummary[],
  today: string
): QueueRow[] {
  const todayRows = TODAY_SECTIONS.flatMap((status) =>
    buildSection(
      status,
      orders.filter(
        (order) => order.serviceDate === today && order.status === status
      )
    )
  )
  if (todayRows.length === 0) {
    todayRows.push({ kind: "emptyToday", key: "emptyToday" })
  }
  const upcomingOrders = orders.filter((order) => order.serviceDate > today)
  return [...todayRows, ...buildSection("upcoming", upcomingOrders)]
}
