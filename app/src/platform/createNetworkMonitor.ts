import NetInfo from "@react-native-community/netinfo"
import debounce from "lodash/debounce"

import type { NetworkMonitor } from "./NetworkMonitor"

const PROBE_GRACE_PERIOD_MS = 3000

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  return {
    startMonitoring(onReport) {
      const reportUnreachable = debounce(
        () => onReport({ isServerReachable: false }),
        PROBE_GRACE_PERIOD_MS
      )
      NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: (response) => {
          reportUnreachable.cancel()
          onReport({ isServerReachable: response.ok })
          return Promise.resolve(response.ok)
        },
      })
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        onReport({ hasNetwork: isConnected !== false })
        // This value is either the probe's result or Android's own internet
        // check, which says nothing about our server. So true is ignored, and
        // false is reported only if no probe succeeds within the grace period.
        if (isInternetReachable === false) {
          reportUnreachable()
        }
      })
    },
    probeServer() {
      void NetInfo.refresh()
    },
  }
}
