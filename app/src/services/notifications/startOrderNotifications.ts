import { getToday } from "@matula/domain/time/localTime"
import { showEventToast } from "components/feedback/toasts"
import { openOrder } from "navigation/openOrder"
import type { Notifications } from "platform/Notifications"
import { ordersApi } from "services/api/orders"
import type { PushGateway } from "services/events/PushGateway"
import type { AppStore } from "store/createStore"
import { markNotificationShown } from "store/device/slice"

import { buildNotification, type NotifiableEvent } from "./buildNotification"

/** Shows each event that concerns the user once, as a notification and a banner. */
export function startOrderNotifications(
  store: AppStore,
  gateway: PushGateway,
  notifications: Notifications
): void {
  function notifyUser(event: NotifiableEvent): void {
    const { session, device } = store.getState()
    const notification =
      session.current &&
      buildNotification(event, session.current, getToday(new Date()))
    if (
      !notification ||
      device.shownNotificationIds.includes(notification.id)
    ) {
      return
    }
    store.dispatch(markNotificationShown(notification.id))
    showEventToast(notification, () =>
      store.dispatch(openOrder(notification.target))
    )
    void notifications.showNotification(notification)
  }

  /** Events are not replayed, so a new connection reads the current state. */
  async function notifyAboutMissedOrders(): Promise<void> {
    const companyId = store
      .getState()
      .session.current?.memberships.filter(
        ({ role }) => role === "restaurant" || role === "supervisor"
      )
      .map((membership) => membership.companyId)
    if (!companyId?.length) {
      return
    }
    const result = await store.dispatch(
      ordersApi.endpoints.listOpenOrders.initiate(
        { companyId, today: getToday(new Date()) },
        { subscribe: false, forceRefetch: true }
      )
    )
    for (const order of result.isSuccess ? result.data : []) {
      notifyUser({ ...order, type: "order.updated", orderId: order.id })
    }
  }

  notifications.setPressHandler((target) => store.dispatch(openOrder(target)))
  gateway.onMessage((message) => {
    const userId = store.getState().session.current?.user.id
    if (message.type === "authenticated") {
      void notifyAboutMissedOrders()
    } else if ("orderId" in message && message.actorUserId !== userId) {
      notifyUser(message)
    }
  })
}
