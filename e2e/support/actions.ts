import type { Locator, Page } from "@playwright/test"

import type { Backend } from "./startBackend"

/** `name` matches any part of the button's accessible name. */
export function tapButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole("button", { name }).tap()
}

export function openTab(page: Page, name: string) {
  return page.getByRole("tab", { name }).tap()
}

/** Screens below the current one stay in the page, hidden. */
export function getVisibleText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true })
}

export async function signInAsUser(
  page: Page,
  { smtp }: { smtp: Pick<Backend["smtp"], "getLastCode"> },
  email: string
) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(email)
  await tapButton(page, "Receber código")
  const codeField = page.getByRole("textbox", { name: "Código" })
  await codeField.waitFor()
  await codeField.fill(smtp.getLastCode(email))
  await codeField.waitFor({ state: "detached" })
}

/** Ticks the first `peopleCount` people on the Today screen. */
export async function selectPeople(page: Page, peopleCount: number) {
  for (let index = 0; index < peopleCount; index += 1) {
    await page.getByRole("checkbox", { name: "Matrícula" }).nth(index).tap()
  }
}

export async function submitDraft(page: Page) {
  await tapButton(page, "Revisar pedido")
  await tapButton(page, "Enviar pedido")
}
