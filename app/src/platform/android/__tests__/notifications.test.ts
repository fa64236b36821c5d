import "locales/i18n"
import "testing/nativeModules"

import notifee, { EventType } from "@notifee/react-native"
import { DeviceEventEmitter, NativeModules, Platform } from "react-native"
import { createFakeServices } from "testing/createFakeServices"
import { ids } from "testing/records"

import type { LocalNotification } from "../../Notifications"
import { createNotifications } from "../createNotifications"
import { foregroundService } from "../foregroundService"

const { NotifeeApiModule: nativeNotifee, RNBackgroundActions: nativeService } =
  NativeModules

const target = { companyId: ids.company, orderId: ids.order }
const notification: LocalNotification = {
  id: "newOrder:1",
  channel: "newOrders",
  title: "Novo pedido nº 1042",
  body: "Florestal Araguaia · 08/01/2027",
  target,
}

function createAdapter({
  apiLevel = 36,
  isAuthorized = true,
  isChannelBlocked = false,
} = {}) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel)
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: Number(isAuthorized),
  })
  nativeNotifee.isChannelBlocked.mockResolvedValue(isChannelBlocked)
  return createNotifications(createFakeServices().keyValueStorage)
}

beforeEach(() => jest.clearAllMocks())

describe("the permission", () => {
  it.each([
    ["granted", {}],
    ["undetermined", { isAuthorized: false }],
    ["denied", { isAuthorized: false, apiLevel: 32 }],
    ["denied", { isChannelBlocked: true }],
  ])("is %s on a device with %j", async (expectedStatus, device) => {
    expect(await createAdapter(device).getStatus()).toBe(expectedStatus)
  })

  it("is denied once the prompt was refused or cancelled", async () => {
    const adapter = createAdapter({ isAuthorized: false })

    await adapter.requestPermission()

    expect(nativeNotifee.requestPermission).toHaveBeenCalledTimes(1)
    expect(await adapter.getStatus()).toBe("denied")
  })

  it.each([
    ["the app", { isAuthorized: false, isChannelBlocked: true }, null],
    ["the channel", { isChannelBlocked: true }, "newOrders"],
  ])(
    "leads to the settings of %s when that is blocked",
    async (_scope, device, expectedChannelId) => {
      await createAdapter(device).openSettings?.()

      expect(nativeNotifee.openNotificationSettings).toHaveBeenCalledWith(
        expectedChannelId
      )
    }
  )
})

describe("a notification", () => {
  it.each([
    ["newOrders", "Novos pedidos", 4],
    ["updates", "Andamento e avaliações", 3],
  ] as const)(
    "is shown with sound on the %s channel",
    async (channel, name, importance) => {
      await createAdapter().showNotification({ ...notification, channel })

      expect(nativeNotifee.createChannel.mock.lastCall).toMatchObject([
        { id: channel, name, importance, sound: "default" },
      ])
      expect(nativeNotifee.displayNotification.mock.lastCall).toMatchObject([
        { android: { channelId: channel, importance, sound: "default" } },
      ])
    }
  )

  it("launches the app with its order", async () => {
    await createAdapter().showNotification(notification)

    expect(nativeNotifee.displayNotification.mock.lastCall).toMatchObject([
      { data: target, android: { pressAction: { launchActivity: "default" } } },
    ])
  })

  it("keeps markup in a company's name as text", async () => {
    await createAdapter().showNotification({
      ...notification,
      body: "Silva & Filhos <Norte>",
    })

    expect(nativeNotifee.displayNotification.mock.lastCall).toMatchObject([
      { body: "Silva &amp; Filhos &lt;Norte&gt;" },
    ])
  })

  it("is dismissed by its id", async () => {
    await createAdapter().dismissNotification("newOrder:1")

    expect(
      nativeNotifee.cancelAllNotificationsWithIds.mock.lastCall[0]
    ).toEqual(["newOrder:1"])
  })
})

describe("the press handler", () => {
  const detail = { notification: { data: target } }

  async function registerHandler() {
    const handler = jest.fn()
    createAdapter().setPressHandler(handler)
    await jest.advanceTimersByTimeAsync(0)
    return handler
  }

  function emitForegroundEvent(type: EventType) {
    DeviceEventEmitter.emit("app.notifee.notification-event", { type, detail })
  }

  it("receives a press in the foreground", async () => {
    const handler = await registerHandler()

    emitForegroundEvent(EventType.PRESS)

    expect(handler.mock.calls).toEqual([[target]])
  })

  it("receives a press in the background", async () => {
    const onBackgroundEvent = jest.spyOn(notifee, "onBackgroundEvent")
    const handler = await registerHandler()

    await onBackgroundEvent.mock.lastCall?.[0]({
      type: EventType.PRESS,
      detail,
    })

    expect(handler.mock.calls).toEqual([[target]])
  })

  it("receives the press that started the app", async () => {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce(detail)

    const handler = await registerHandler()

    expect(handler.mock.calls).toEqual([[target]])
  })

  it("is not called for a dismissal", async () => {
    const handler = await registerHandler()

    emitForegroundEvent(EventType.DISMISSED)

    expect(handler).not.toHaveBeenCalled()
  })
})

describe("the foreground service", () => {
  afterEach(() => foregroundService.stopService())

  it("starts once, with the specialUse type", async () => {
    await foregroundService.startService()
    await foregroundService.startService()

    expect(nativeService.start.mock.calls).toMatchObject([
      [
        {
          taskTitle: "Recebendo pedidos",
          foregroundServiceType: ["specialUse"],
        },
      ],
    ])
  })

  it("starts again after a stop", async () => {
    await foregroundService.startService()

    await foregroundService.stopService()
    await foregroundService.startService()

    expect(nativeService.stop).toHaveBeenCalledTimes(1)
    expect(nativeService.start).toHaveBeenCalledTimes(2)
  })

  it("starts again after Android refused it", async () => {
    nativeService.start.mockRejectedValueOnce(new Error("not allowed"))
    await expect(foregroundService.startService()).rejects.toThrow(
      "not allowed"
    )

    await foregroundService.startService()

    expect(nativeService.start).toHaveBeenCalledTimes(2)
  })

  it("reports battery optimization", async () => {
    nativeNotifee.isBatteryOptimizationEnabled.mockResolvedValue(true)

    expect(await foregroundService.isBatteryOptimized()).toBe(true)
  })
})
