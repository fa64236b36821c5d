export type NotificationStatus =
  | "granted"
  | "undetermined"
  | "denied"
  /** The browser cannot show notifications; the in-app banner stands in. */
  | "unsupported"

/** The order that a notification opens. */
export type NotificationTarget = { companyId: string; orderId: string }

export type LocalNotification = {
  id: string
  channel: "newOrders" | "updates"
  title: string
  body: string
  target: NotificationTarget
}

export type Notifications = {
  getStatus: () => Promise<NotificationStatus>
  requestPermission: () => Promise<void>
  /** Null where the app cannot open the system's settings. */
  openSettings: (() => Promise<void>) | null
  showNotification: (notification: LocalNotification) => Promise<void>
  dismissNotification: (id: string) => Promise<void>
  dismissAllNotifications: () => Promise<void>
  /** Android may report the press that started the app twice. */
  setPressHandler: (handler: (target: NotificationTarget) => void) => void
}
