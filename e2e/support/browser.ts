import type { BrowserContextOptions, LaunchOptions } from "@playwright/test"
import which from "which"

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"]

const DISABLED_FEATURES = [
  // Each window would render these address bar pop-ups, at a second of CPU time.
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  // `--disable-features` replaces Playwright's own list, which has these.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
]

/** Resolves to loopback. Like a LAN address, it is not a secure context. */
export const INSECURE_HOSTNAME = "matula.test"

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
  return {
    executablePath,
    args: [
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--disable-gpu",
      "--disable-quic",
      "--no-proxy-server",
      `--host-resolver-rules=MAP ${INSECURE_HOSTNAME} 127.0.0.1`,
    ],
  }
}
