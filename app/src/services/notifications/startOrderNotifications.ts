import { getToday } from "@matula/domain/time/localTime"
import { showEventToast } from "components/feedback/toasts"
import { openOrder } from "navigation/openOrder"
import type { Notifications } from "platform/Notifications"
import type { PushGateway, PushMessage } from "services/events/PushGateway"
import type { AppStore } from "store/createStore"
import { markNotificationShown } from "store/device/slice"
import { observeStore } from "store/observeStore"
import {
  selectCompanyOption,
  selectMemberships,
  selectUser,
} from "store/session/slice"

import {
  buildNotification,
  getObsoleteNotificationId,
  type NotifiableEvent,
} from "./buildNotification"
import { loadOpenOrders } from "./loadOpenOrders"

/** Shows each event that concerns the user once, as a notification and a banner. */
export function startOrderNotifications(
  store: AppStore,
  gateway: PushGateway,
  notifications: Notifications
): void {
  let isCatchUpPending = false

  function notifyUser(event: NotifiableEvent): void {
    const state = store.getState()
    const notification =
      state.session.current &&
      buildNotification(event, state.session.current, getToday(new Date()))
    if (
      !notification ||
      state.device.shownNotificationIds.includes(notification.id)
    ) {
      return
    }
    store.dispatch(markNotificationShown(notification.id))
    void notifications.showNotification(notification)
    // A banner would cover the company picker.
    if (selectCompanyOption(state)) {
      showEventToast(notification, () =>
        store.dispatch(openOrder(notification.target))
      )
    }
  }

  /** Events are not replayed, so a new connection reads the current state. */
  async function notifyAboutMissedOrders(): Promise<void> {
    isCatchUpPending = false
    const orders = await store.dispatch(loadOpenOrders())
    if (!orders) {
      isCatchUpPending = true
      return
    }
    for (const order of orders) {
      notifyUser({ ...order, type: "order.updated", orderId: order.id })
    }
  }

  function handleMessage(message: PushMessage): void {
    if ("orderId" in message) {
      const obsoleteId = getObsoleteNotificationId(message)
      if (obsoleteId) {
        void notifications.dismissNotification(obsoleteId)
      }
      if (message.actorUserId !== selectUser(store.getState())?.id) {
        notifyUser(message)
      }
    } else if (
      message.type === "authenticated" ||
      (message.type === "pong" && isCatchUpPending)
    ) {
      void notifyAboutMissedOrders()
    }
  }

  gateway.onMessage(handleMessage)
  observeStore(store, selectMemberships, (memberships) => {
    // A new membership may already have open orders.
    isCatchUpPending = true
    if (memberships.length === 0) {
      void notifications.dismissAllNotifications()
    }
  })
}
