import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test"

import {
  insertSampleCompany,
  type SampleCompany,
} from "../../server/src/testing/insertSampleCompany"
import { type Backend, startBackend } from "./startBackend"
import { storeSession } from "./storeSession"
import { waitUntilDateIsStable } from "./waitUntilDateIsStable"

// Chromium itself logs every refused request and lost connection.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/

type TestFixtures = {
  /** Keeps a test from running across midnight. */
  stableDate: void
  company: SampleCompany
  /** A new device. A console error or warning on it fails the test. */
  createDevice: (options?: BrowserContextOptions) => Promise<BrowserContext>
  /** Opens the app on a new device. */
  openApp: (options?: BrowserContextOptions) => Promise<Page>
  /** Opens the app on a new device where `user` is already signed in. */
  openAppAs: (
    user: { email: string },
    options?: BrowserContextOptions
  ) => Promise<Page>
}

async function openHomePage(context: BrowserContext) {
  const page = await context.newPage()
  await page.goto("/")
  return page
}

export const test = baseTest.extend<TestFixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use) => {
      const backend = await startBackend()
      await use(backend)
      await backend.stop()
    },
    { scope: "worker" },
  ],

  stableDate: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring.
    async ({}, use, { timeout }) => {
      await waitUntilDateIsStable(timeout)
      await use()
    },
    { auto: true, timeout: 0 },
  ],

  company: async ({ backend }, use) => {
    await use(await insertSampleCompany(backend.db, new Date()))
  },

  createDevice: async ({ browser, backend }, use) => {
    const contexts: BrowserContext[] = []
    const problems: string[] = []

    await use(async (options) => {
      const context = await browser.newContext({
        baseURL: backend.origin,
        ...options,
      })
      contexts.push(context)
      context.on("weberror", (webError) =>
        problems.push(String(webError.error().stack))
      )
      context.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type())
        if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) {
          problems.push(message.text())
        }
      })
      // Chromium does not log a violation whose exception the page catches.
      await context.addInitScript(() =>
        document.addEventListener("securitypolicyviolation", (event) =>
          console.error(
            `${event.violatedDirective} blocked ${event.blockedURI}`
          )
        )
      )
      return context
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(problems).toEqual([])
  },

  openApp: async ({ createDevice }, use) => {
    await use(async (options) => openHomePage(await createDevice(options)))
  },

  openAppAs: async ({ createDevice, backend }, use) => {
    await use(async ({ email }, options) => {
      const context = await createDevice(options)
      await storeSession(context, backend, email)
      return openHomePage(context)
    })
  },
})

export { expect }
