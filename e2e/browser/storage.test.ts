import type { Page } from "@playwright/test"

import {
  getVisibleText,
  openTab,
  selectPeople,
  tapButton,
} from "../support/actions"
import { expect, test } from "../support/fixtures"

async function openSecondBrowserTab(page: Page) {
  const secondPage = await page.context().newPage()
  await secondPage.goto("/")
  await getVisibleText(secondPage, "0 de 10 presentes").waitFor()
  // A background tab draws one frame a second, and a tap waits for two frames.
  await page.bringToFront()
  return secondPage
}

test("a draft survives another draft's edit in a second browser tab", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)
  const secondPage = await openSecondBrowserTab(page)
  await selectPeople(page, 2)

  await secondPage.bringToFront()
  await secondPage.getByRole("radio", { name: "Jantar" }).tap()
  await selectPeople(secondPage, 1)
  await page.bringToFront()
  await page.reload()

  await page.getByRole("radio", { name: "Campo" }).tap()
  await expect(getVisibleText(page, "2 de 10 presentes")).toBeVisible()
})

test("signing out also signs out a second browser tab", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)
  const secondPage = await openSecondBrowserTab(page)
  await page.route("/api/auth/session", (route) => route.abort())

  await openTab(page, "Perfil")
  await tapButton(page, "Sair")
  await tapButton(page, "Sair da conta")

  await expect(secondPage).toHaveURL("/entrar")
})
