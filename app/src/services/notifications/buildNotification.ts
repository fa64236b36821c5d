import type { Role } from "@matula/domain/access/roles"
import type { Session } from "@matula/domain/auth/schemas"
import type { OrderEvent } from "@matula/domain/events/schemas"
import { formatDate } from "@matula/domain/format/dates"
import { t } from "i18next"
import type { LocalNotification } from "platform/Notifications"
import { joinDetails } from "utils/joinDetails"
import { truncateName } from "utils/truncateName"

type NotificationKind = "newOrder" | "cancelled" | "rated" | "ready"

export type NotifiableEvent = Pick<
  OrderEvent,
  | "type"
  | "companyId"
  | "orderId"
  | "orderNumber"
  | "status"
  | "serviceDate"
  | "createdBy"
>

function getNotificationKind(
  event: NotifiableEvent,
  role: Role,
  userId: string,
  today: string
): NotificationKind | null {
  if (event.type === "rating.created") {
    return role === "restaurant" ? "rated" : null
  }
  if (event.serviceDate < today) {
    return null
  }
  if (role === "restaurant" && event.status === "pending") {
    return "newOrder"
  }
  if (role === "restaurant" && event.status === "cancelled") {
    return "cancelled"
  }
  const isOwnOrder = role === "supervisor" && event.createdBy === userId
  return isOwnOrder && event.status === "ready" ? "ready" : null
}

function buildNotificationId(kind: NotificationKind, orderId: string): string {
  return `${kind}:${orderId}`
}

/** The notification that asked for the action which `event` reports. */
export function getObsoleteNotificationId({
  status,
  orderId,
}: NotifiableEvent): string | null {
  if (status === "preparing" || status === "cancelled") {
    return buildNotificationId("newOrder", orderId)
  }
  return status === "picked_up" ? buildNotificationId("ready", orderId) : null
}

/** Returns null when the event does not concern this user. No employee names. */
export function buildNotification(
  event: NotifiableEvent,
  { user, memberships }: Session,
  today: string
): LocalNotification | null {
  const { companyId, orderId, orderNumber } = event
  const membership = memberships.find(
    (candidate) => candidate.companyId === companyId
  )
  const kind =
    membership && getNotificationKind(event, membership.role, user.id, today)
  if (!kind) {
    return null
  }
  return {
    id: buildNotificationId(kind, orderId),
    channel: kind === "newOrder" ? "newOrders" : "updates",
    title: t(`notifications.titles.${kind}`, { orderNumber }),
    body: joinDetails(
      truncateName(membership.companyName),
      formatDate(event.serviceDate)
    ),
    target: { companyId, orderId },
  }
}
