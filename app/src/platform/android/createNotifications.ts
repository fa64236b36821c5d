import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from "@notifee/react-native"
import { t } from "i18next"
import escape from "lodash/escape"
import { Platform } from "react-native"
import { colors } from "styles/tokens"

import type { KeyValueStorage } from "../KeyValueStorage"
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from "../Notifications"

/** A drawable resource of the Android project. */
export const NOTIFICATION_ICON = "ic_notification"

const PERMISSION_REQUESTED_KEY = "matula:notificationPermissionRequested"
const FIRST_API_LEVEL_WITH_PERMISSION = 33

const importanceByChannel = {
  newOrders: AndroidImportance.HIGH,
  updates: AndroidImportance.DEFAULT,
}

async function isAuthorized(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings()
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
}

async function openSettings(): Promise<void> {
  const isOnlyChannelBlocked =
    (await isAuthorized()) && (await notifee.isChannelBlocked("newOrders"))
  await notifee.openNotificationSettings(
    isOnlyChannelBlocked ? "newOrders" : undefined
  )
}

async function showNotification({
  id,
  channel,
  title,
  body,
  target,
}: LocalNotification): Promise<void> {
  // Android 7 has no channels, and reads these from the notification.
  const alertOptions = {
    importance: importanceByChannel[channel],
    sound: "default",
  }
  const channelId = await notifee.createChannel({
    id: channel,
    name: t(`notifications.channels.${channel}`),
    ...alertOptions,
  })
  await notifee.displayNotification({
    id,
    // Notifee parses both as HTML.
    title: escape(title),
    body: escape(body),
    data: target,
    android: {
      channelId,
      smallIcon: NOTIFICATION_ICON,
      color: colors.primary,
      showTimestamp: true,
      pressAction: { id: "default" },
      ...alertOptions,
    },
  })
}

function setPressHandler(handler: (target: NotificationTarget) => void): void {
  function handlePress(notification: Notification | undefined): void {
    if (notification?.data) {
      handler(notification.data as NotificationTarget)
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handlePress(detail.notification)
    }
  }

  notifee.onForegroundEvent(handleEvent)
  notifee.onBackgroundEvent(handleEvent)
  // On a cold start, the event may precede the JavaScript runtime.
  void notifee
    .getInitialNotification()
    .then((initialPress) => handlePress(initialPress?.notification))
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  return {
    async getStatus() {
      if (await isAuthorized()) {
        const isBlocked = await notifee.isChannelBlocked("newOrders")
        return isBlocked ? "denied" : "granted"
      }
      // Android reports a permission that was never requested as denied.
      const canRequest =
        Number(Platform.Version) >= FIRST_API_LEVEL_WITH_PERMISSION &&
        (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
      return canRequest ? "undetermined" : "denied"
    },
    async requestPermission() {
      await notifee.requestPermission()
      await storage.setItem(PERMISSION_REQUESTED_KEY, "true")
    },
    openSettings,
    showNotification,
    dismissNotification: (id) => notifee.cancelDisplayedNotification(id),
    dismissAllNotifications: () => notifee.cancelDisplayedNotifications(),
    setPressHandler,
  }
}
