export type NetworkReport = {
  hasNetwork?: boolean
  isServerReachable?: boolean
}

export type NetworkMonitor = {
  startMonitoring: (onReport: (report: NetworkReport) => void) => void
  /** Probes the server now, and keeps probing until it answers. */
  probeServer: () => void
}
