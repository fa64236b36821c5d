import NetInfo from "@react-native-community/netinfo"

import type { NetworkMonitor } from "./NetworkMonitor"

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  return {
    startMonitoring(onReport) {
      NetInfo.configure({
        useNativeReachability: false,
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: (response) => {
          onReport({ isServerReachable: response.ok })
          return Promise.resolve(response.ok)
        },
      })
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        onReport({ hasNetwork: isConnected !== false })
        // A true value may be Android's own internet check, which says nothing
        // about our server. Only `reachabilityTest` reports success.
        if (isInternetReachable === false) {
          onReport({ isServerReachable: false })
        }
      })
    },
    probeServer() {
      void NetInfo.refresh()
    },
  }
}
