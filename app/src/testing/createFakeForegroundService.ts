export function createFakeForegroundService() {
  return {
    isRunning: false,
    async startService() {
      this.isRunning = true
    },
    async stopService() {
      this.isRunning = false
    },
    isBatteryOptimized: jest.fn(async () => false),
    openBatterySettings: jest.fn(async () => {}),
  }
}
