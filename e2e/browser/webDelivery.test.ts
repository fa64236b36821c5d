import type { Page } from "@playwright/test"

import {
  getVisibleText,
  selectPeople,
  signInAsUser,
  submitDraft,
} from "../support/actions"
import { INSECURE_HOSTNAME } from "../support/browser"
import { expect, test } from "../support/fixtures"

async function listTransfers(page: Page) {
  await page.getByRole("button", { name: "Receber código" }).waitFor()
  return page.evaluate(async () => {
    await document.fonts.ready
    return performance
      .getEntries()
      .filter((entry) => entry instanceof PerformanceResourceTiming)
      .map((entry) => ({ url: entry.name, byteCount: entry.transferSize }))
  })
}

function sumBytes(transfers: { byteCount: number }[]) {
  return transfers.reduce((total, { byteCount }) => total + byteCount, 0)
}

// Over plain HTTP a browser accepts gzip only, which is larger than Brotli.
test("the first load transfers at most 600 kB over plain HTTP", async ({
  backend,
  openApp,
}) => {
  const baseURL = backend.origin.replace("127.0.0.1", INSECURE_HOSTNAME)
  const page = await openApp({ baseURL })

  const transfers = await listTransfers(page)

  expect(transfers.some(({ url }) => url.endsWith(".woff2"))).toBe(true)
  expect(sumBytes(transfers)).toBeLessThanOrEqual(600_000)
})

test("an order is sent when no script loads after the sign-in screen", async ({
  backend,
  company,
  openApp,
}) => {
  const page = await openApp()
  await page.route("/assets/*.js", (route) => route.abort())
  const failedRequest = page.waitForEvent("requestfailed")
  await signInAsUser(page, backend, company.supervisor.email)
  await failedRequest
  await selectPeople(page, 1)

  await submitDraft(page)

  await expect(
    page.getByRole("dialog", { name: "Pedido nº 1 enviado" })
  ).toBeVisible()
})

test("a second visit takes every asset from the cache", async ({ openApp }) => {
  const page = await openApp()
  await listTransfers(page)

  await page.goto("/")

  const transfers = await listTransfers(page)
  const assets = transfers.filter(({ url }) => /\.(js|css|woff2)$/.test(url))
  expect(assets).not.toEqual([])
  expect(sumBytes(assets)).toBe(0)
})

test("a screen's URL is revalidated, so an upgrade reaches the browser", async ({
  backend,
}) => {
  const response = await fetch(`${backend.origin}/pedidos`)

  expect(response.headers.get("cache-control")).toBe("public, max-age=0")
})

test("a missing asset returns 404", async ({ backend }) => {
  const response = await fetch(`${backend.origin}/assets/index-removed.js`)

  expect(response.status).toBe(404)
})

test("an order reaches the queue live over plain HTTP", async ({
  backend,
  company,
  openAppAs,
}) => {
  const baseURL = backend.origin.replace("127.0.0.1", INSECURE_HOSTNAME)
  const restaurantPage = await openAppAs(company.restaurant, { baseURL })
  const supervisorPage = await openAppAs(company.supervisor, { baseURL })
  await selectPeople(supervisorPage, 1)

  await submitDraft(supervisorPage)

  await expect(getVisibleText(restaurantPage, "Pendentes · 1")).toBeVisible()
  expect(await restaurantPage.evaluate(() => isSecureContext)).toBe(false)
})
