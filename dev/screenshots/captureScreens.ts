import type { Role } from "@matula/domain/access/roles"
import type { Browser, Page } from "@playwright/test"

import {
  getVisibleText,
  openTab,
  selectPeople,
  signInAsUser,
  tapButton,
} from "../../e2e/support/actions"
import { phoneOptions } from "../../e2e/support/browser"
import type { ConsoleMailer } from "../server/ConsoleMailer"
import { testLogins } from "../testLogins"

type CaptureOptions = {
  browser: Browser
  origin: string
  mailer: ConsoleMailer
  now: Date
}

async function openAppAs(
  { browser, origin, mailer, now }: CaptureOptions,
  role: Role
): Promise<Page> {
  const page = await browser.newPage({
    ...phoneOptions,
    deviceScaleFactor: 1.5,
  })
  await page.clock.setSystemTime(now)
  await page.goto(origin)
  await signInAsUser(page, { smtp: mailer }, testLogins[role].email)
  return page
}

/** Waits for `loadedText`, then for two equal screenshots in a row. */
async function captureScreen(
  page: Page,
  loadedText: string | RegExp
): Promise<Buffer> {
  await getVisibleText(page.getByRole("main"), loadedText).first().waitFor()
  let previous: Buffer
  let current = await page.screenshot()
  do {
    previous = current
    current = await page.screenshot()
  } while (!current.equals(previous))
  return current
}

/** Returns PNGs of Today, the Queue, an order, the Dashboard and Reports. */
export async function captureScreens(
  options: CaptureOptions
): Promise<Buffer[]> {
  const supervisorPage = await openAppAs(options, "supervisor")
  await selectPeople(supervisorPage, 7)
  await supervisorPage
    .getByRole("radio", { name: "Campo" })
    .evaluate((chip) => chip.scrollIntoView({ block: "end" }))
  const today = await captureScreen(supervisorPage, "7 de 10 presentes")

  const restaurantPage = await openAppAs(options, "restaurant")
  await tapButton(restaurantPage, "Todas as empresas")
  const queue = await captureScreen(restaurantPage, /^Pendentes/)

  await openTab(supervisorPage, "Pedidos")
  await supervisorPage
    .getByRole("button", { name: /nº \d.*Retirado/ })
    .first()
    .tap()
  const order = await captureScreen(supervisorPage, "Pedido enviado")

  const managerPage = await openAppAs(options, "management")
  await tapButton(managerPage, "Florestal Araguaia")
  const dashboard = await captureScreen(managerPage, "Pedidos de hoje")

  await openTab(managerPage, "Relatórios")
  const reports = await captureScreen(managerPage, "Por refeição")

  return [today, queue, order, dashboard, reports]
}
