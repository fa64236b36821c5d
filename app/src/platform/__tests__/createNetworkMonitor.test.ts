import "testing/nativeModules"

import { DeviceEventEmitter, NativeModules } from "react-native"

import { createNetworkMonitor } from "../createNetworkMonitor"
import type { NetworkReport } from "../NetworkMonitor"

const WITH_INTERNET = { isConnected: true, isInternetReachable: true }
const WITHOUT_INTERNET = { isConnected: true, isInternetReachable: false }
const AIRPLANE_MODE = { isConnected: false, isInternetReachable: false }

const fetchMock = jest.spyOn(globalThis, "fetch")

beforeEach(() => {
  fetchMock.mockReset().mockResolvedValue(new Response())
})

async function startMonitor(nativeState: object) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(nativeState)
  const reports: NetworkReport[] = []
  const state: NetworkReport = {}
  createNetworkMonitor("https://matula.example/api").startMonitoring(
    (report) => {
      reports.push(report)
      Object.assign(state, report)
    }
  )
  await jest.advanceTimersByTimeAsync(4000)
  return { reports, state }
}

it("probes only the server's health route", async () => {
  await startMonitor(WITH_INTERNET)

  const probedUrls = new Set(fetchMock.mock.calls.map(([url]) => url))

  expect([...probedUrls]).toEqual(["https://matula.example/api/health"])
})

it("never reports offline on a network without internet where the server answers", async () => {
  const { reports, state } = await startMonitor(WITHOUT_INTERNET)

  expect(state).toEqual({ hasNetwork: true, isServerReachable: true })
  expect(reports).not.toContainEqual({ isServerReachable: false })
})

it.each([
  ["fails", () => Promise.reject(new TypeError("Network request failed"))],
  ["returns 503", async () => new Response(null, { status: 503 })],
])(
  "reports the server unreachable when the probe %s",
  async (_outcome, answerProbe) => {
    fetchMock.mockImplementation(answerProbe)

    const { state } = await startMonitor(WITH_INTERNET)

    expect(state).toEqual({ hasNetwork: true, isServerReachable: false })
  }
)

it("reports no network in airplane mode, without a probe", async () => {
  const { state } = await startMonitor(AIRPLANE_MODE)

  expect(state.hasNetwork).toBe(false)
  expect(fetchMock).not.toHaveBeenCalled()
})

it("reports the server reachable when the network returns", async () => {
  const { state } = await startMonitor(AIRPLANE_MODE)

  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", WITH_INTERNET)
  await jest.advanceTimersByTimeAsync(0)

  expect(state).toEqual({ hasNetwork: true, isServerReachable: true })
})
