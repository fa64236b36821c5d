import { AxeBuilder } from "@axe-core/playwright"
import type { Page } from "@playwright/test"

import { selectPeople, tapButton } from "../support/actions"
import { createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"

const desktopOptions = { viewport: { width: 1280, height: 800 } }

/** Waits for the screen's data, then describes each finding in one line. */
async function listSeriousViolations(page: Page) {
  await expect(
    page.getByRole("progressbar", { name: "Carregando" })
  ).toHaveCount(0)
  // The default mode opens a second page for each analysis.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${page.url()} ${id}: ${html}`)
    )
}

test("the sign-in screens have no serious axe-core violation", async ({
  company,
  openApp,
}) => {
  const page = await openApp()
  await page
    .getByRole("textbox", { name: "E-mail" })
    .fill(company.supervisor.email)
  const violations = await listSeriousViolations(page)

  await tapButton(page, "Receber código")
  await page.getByRole("textbox", { name: "Código" }).waitFor()
  violations.push(...(await listSeriousViolations(page)))

  expect(violations).toEqual([])
})

for (const role of [
  "supervisor",
  "restaurant",
  "admin",
  "management",
  "spectator",
] as const) {
  test(`the ${role} role's tabs and order detail have no serious axe-core violation`, async ({
    backend,
    company,
    openAppAs,
  }) => {
    const order = await createOrder(backend, company, { status: "ready" })
    const page = await openAppAs(company[role])
    await page.getByRole("tablist").waitFor()
    const violations: string[] = []

    for (const tab of await page.getByRole("tab").all()) {
      await tab.tap()
      await expect(tab).toHaveAttribute("aria-selected", "true")
      violations.push(...(await listSeriousViolations(page)))
    }
    await page.goto(`/pedidos/${order.id}`)
    await page.getByRole("heading", { name: "Pedido nº 1" }).waitFor()
    violations.push(...(await listSeriousViolations(page)))

    expect(violations).toEqual([])
  })
}

test("the review sheet has no serious axe-core violation", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)
  await selectPeople(page, 1)

  await tapButton(page, "Revisar pedido")
  await page.getByRole("button", { name: "Enviar pedido" }).tap({ trial: true })

  expect(await listSeriousViolations(page)).toEqual([])
})

test("an order can be sent with Space and Enter", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor, desktopOptions)

  await page.getByRole("radio", { name: "Escritório" }).press("Space")
  await page.getByRole("checkbox", { name: "Adriana" }).press("Space")
  await page.keyboard.press("Tab")
  await page.keyboard.press("Enter")
  await page.getByRole("button", { name: "Revisar pedido" }).press("Space")
  await page.getByRole("button", { name: "Enviar pedido" }).press("Enter")

  await expect(
    page.getByRole("dialog", { name: "Pedido nº 1 enviado" })
  ).toContainText("R$ 44,00")
})

test("Escape closes a sheet and returns the focus to its button", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor, desktopOptions)
  const dateButton = page.getByRole("button", { name: /^Data/ })
  await dateButton.press("Enter")
  await page.getByRole("dialog").waitFor()

  await page.keyboard.press("Escape")

  await expect(page.getByRole("dialog")).toHaveCount(0)
  await expect(dateButton).toBeFocused()
})
