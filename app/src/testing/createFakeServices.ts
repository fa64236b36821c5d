import type { NetworkReport } from "platform/NetworkMonitor"
import type { PlatformServices } from "platform/PlatformServices"
import type { Sharing } from "platform/Sharing"

import { createFakeFilePicker } from "./createFakeFilePicker"
import { createFakeForegroundService } from "./createFakeForegroundService"
import { createFakeNotifications } from "./createFakeNotifications"
import { createFakePhotos } from "./createFakePhotos"

export type FakeServices = ReturnType<typeof createFakeServices>

/** One device. Pass it to `renderApp` again to restart the app on it. */
export function createFakeServices() {
  const storedValues = new Map<string, string>()
  let storedToken: string | null = null
  let networkListener: (report: NetworkReport) => void
  let lastNetworkReport: NetworkReport = {}

  const network = {
    startMonitoring(listener: typeof networkListener) {
      networkListener = listener
      listener(lastNetworkReport)
    },
    probeServer: jest.fn(),
    emitReport(report: NetworkReport) {
      lastNetworkReport = report
      networkListener?.(report)
    },
  }

  return {
    tokenStorage: {
      loadToken: async () => storedToken,
      async saveToken(token) {
        storedToken = token
      },
      async clearToken() {
        storedToken = null
      },
    },
    keyValueStorage: {
      getItem: async (key) => storedValues.get(key) ?? null,
      async setItem(key, value) {
        storedValues.set(key, value)
      },
      async removeItem(key) {
        storedValues.delete(key)
      },
    },
    network,
    notifications: createFakeNotifications(),
    foregroundService: createFakeForegroundService(),
    filePicker: createFakeFilePicker(),
    photos: createFakePhotos(),
    sharing: {
      shareFile: jest.fn<Promise<void>, Parameters<Sharing["shareFile"]>>(),
      shareText: jest.fn(async (_text: string) => "shared" as const),
    },
  } satisfies PlatformServices
}
