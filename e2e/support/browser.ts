import type { BrowserContextOptions, LaunchOptions } from "@playwright/test"
import which from "which"

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"]

export const phoneOptions = {
  viewport: { width: 360, height: 780 },
  hasTouch: true,
  locale: "pt-BR",
  // Far from São Paulo, so that a date in the device's zone fails a test.
  timezoneId: "Asia/Tokyo",
  permissions: ["notifications"],
} satisfies BrowserContextOptions

export function getLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) =>
      which.sync(command, { nothrow: true })
    ).find(Boolean)
  if (!executablePath) {
    throw new Error("Chromium is not on PATH: install it or set CHROMIUM_PATH")
  }
  return { executablePath, args: ["--disable-gpu", "--disable-quic"] }
}
