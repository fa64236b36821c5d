import { defineConfig } from "@playwright/test"

import { getLaunchOptions, phoneOptions } from "./support/browser"

export default defineConfig({
  testDir: "browser",
  outputDir: "../test-results",
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...phoneOptions,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
})
