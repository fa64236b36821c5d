import { openTab } from "../support/actions"
import { expect, test } from "../support/fixtures"

const WIDE_VIEWPORT = { width: 1280, height: 600 }
const NARROW_VIEWPORT = { width: 800, height: 600 }

test("a list keeps its scroll position when the tab bar moves", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor, { viewport: WIDE_VIEWPORT })
  const brandName = page.getByRole("navigation").getByText("Matula")
  const person = page.getByRole("checkbox", { name: "Matrícula" }).nth(7)
  await person.evaluate((row) => row.scrollIntoView({ block: "center" }))
  await expect(person).toBeInViewport()

  await page.setViewportSize(NARROW_VIEWPORT)
  await brandName.waitFor({ state: "detached" })

  await expect(person).toBeInViewport()
})

test("a row of filters indicates its overflow until it is scrolled", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.management, {
    viewport: { width: 320, height: 568 },
  })
  await openTab(page, "Relatórios")
  const indicator = page.getByTestId("overflow-indicator")
  await expect(indicator).toBeVisible()

  await page.getByRole("button", { name: /^Equipe/ }).scrollIntoViewIfNeeded()

  await expect(indicator).toBeHidden()
})
