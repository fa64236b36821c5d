import type {
  LocalNotification,
  NotificationStatus,
} from "platform/Notifications"

export function createFakeNotifications() {
  return {
    getStatus: jest.fn(async (): Promise<NotificationStatus> => "granted"),
    requestPermission: jest.fn(),
    openSettings: jest.fn(),
    showNotification: jest.fn<Promise<void>, [LocalNotification]>(),
    dismissNotification: jest.fn(),
    dismissAllNotifications: jest.fn(),
    setPressHandler: jest.fn(),
  }
}
