import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
} from "@notifee/react-native"
import { t } from "i18next"

import type { Notifications, NotificationTarget } from "../Notifications"

const importanceByChannel = {
  newOrders: AndroidImportance.HIGH,
  updates: AndroidImportance.DEFAULT,
}

export function createNotifications(): Notifications {
  return {
    async getStatus() {
      const { authorizationStatus } = await notifee.getNotificationSettings()
      return authorizationStatus === AuthorizationStatus.AUTHORIZED
        ? "granted"
        : "denied"
    },
    async requestPermission() {
      await notifee.requestPermission()
    },
    openSettings: () => notifee.openNotificationSettings(),
    async showNotification({ id, channel, title, body, target }) {
      const channelId = await notifee.createChannel({
        id: channel,
        name: t(`notifications.channels.${channel}`),
        importance: importanceByChannel[channel],
        sound: "default",
      })
      await notifee.displayNotification({
        id,
        title,
        body,
        data: target,
        android: { channelId, pressAction: { id: "default" } },
      })
    },
    setPressHandler(handler) {
      notifee.onForegroundEvent(({ type, detail }) => {
        if (type === EventType.PRESS) {
          handler(detail.notification?.data as NotificationTarget)
        }
      })
    },
  }
}
