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
import { signInAsUser } from "./actions"
import { type Backend, startBackend } from "./startBackend"

// Chromium itself logs every refused request and lost connection.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/

type TestFixtures = {
  company: SampleCompany
  /** Opens the app on a new device. A console error or warning fails the test. */
  openApp: (options?: BrowserContextOptions) => Promise<Page>
  /** `openApp`, then the real sign-in with the code from the e-mail. */
  openAppAs: (
    user: { email: string },
    options?: BrowserContextOptions
  ) => Promise<Page>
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

  company: async ({ backend }, use) => {
    await use(await insertSampleCompany(backend.db, new Date()))
  },

  openApp: async ({ browser, backend }, use) => {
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
      const page = await context.newPage()
      await page.goto("/")
      return page
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(problems).toEqual([])
  },

  openAppAs: async ({ openApp, backend }, use) => {
    await use(async ({ email }, options) => {
      const page = await openApp(options)
      await signInAsUser(page, backend, email)
      return page
    })
  },
})

export { expect }
