/** Keeps the process, its timers and its sockets running with the screen off. */
export type ForegroundService = {
  /** Does nothing while running. Android may refuse it in the background. */
  startService: () => Promise<void>
  stopService: () => Promise<void>
  /** While true, the system may suspend the service on an idle phone. */
  isBatteryOptimized: () => Promise<boolean>
  openBatterySettings: () => Promise<void>
}
