import { NativeModules } from "react-native"

/**
 * The native halves of the libraries, so that their JavaScript, argument
 * validation included, runs in Jest. Import this file before the library.
 */
const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() }

Object.assign(NativeModules, {
  NotifeeApiModule: {
    ...eventEmitter,
    ANDROID_API_LEVEL: 36,
    cancelAllNotificationsWithIds: jest.fn(),
    cancelDisplayedNotifications: jest.fn(),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(),
    isBatteryOptimizationEnabled: jest.fn(),
    isChannelBlocked: jest.fn(),
    openBatteryOptimizationSettings: jest.fn(),
    openNotificationSettings: jest.fn(),
    requestPermission: jest.fn(async () => ({})),
  },
  RNBackgroundActions: { ...eventEmitter, start: jest.fn(), stop: jest.fn() },
  RNCNetInfo: { ...eventEmitter, getCurrentState: jest.fn() },
  RNDocumentPicker: { pick: jest.fn() },
  RNKeychainManager: {
    getConstants: () => ({}),
    getGenericPasswordForOptions: jest.fn(),
    resetGenericPasswordForOptions: jest.fn(),
    setGenericPasswordForOptions: jest.fn(),
  },
})
