import type { Notifications, NotificationTarget } from "../Notifications"
import { playChime } from "./playChime"

export function createNotifications(): Notifications {
  // Chrome on Android defines Notification, but its constructor throws.
  const isSupported =
    "Notification" in window && !navigator.userAgent.includes("Android")
  const shownNotifications = new Map<string, Notification>()
  let pressHandler: ((target: NotificationTarget) => void) | undefined

  return {
    async getStatus() {
      if (!isSupported) {
        return "unsupported"
      }
      const { permission } = Notification
      return permission === "default" ? "undetermined" : permission
    },
    async requestPermission() {
      await Notification.requestPermission()
    },
    openSettings: null,
    async showNotification({ id, channel, title, body, target }) {
      if (channel === "newOrders") {
        playChime()
      }
      if (!isSupported || Notification.permission !== "granted") {
        return
      }
      const notification = new Notification(title, { body, tag: id })
      shownNotifications.set(id, notification)
      notification.addEventListener("close", () =>
        shownNotifications.delete(id)
      )
      notification.addEventListener("click", () => {
        window.focus()
        notification.close()
        pressHandler?.(target)
      })
    },
    async dismissNotification(id) {
      shownNotifications.get(id)?.close()
    },
    async dismissAllNotifications() {
      shownNotifications.forEach((notification) => notification.close())
    },
    setPressHandler(handler) {
      pressHandler = handler
    },
  }
}
