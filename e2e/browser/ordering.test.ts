import {
  getVisibleText,
  selectPeople,
  submitDraft,
  tapButton,
} from "../support/actions"
import { createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"

test("7 people on a field order show exact quantities", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)

  await selectPeople(page, 7)

  await expect(page.getByLabel("Cafés: 7")).toBeVisible()
  await expect(page.getByLabel("Almoços: 7")).toBeVisible()
  await expect(page.getByLabel("Jantares: 0")).toBeVisible()
  await expect(page.getByLabel("Gelo · 3 garrafões: 10,5 L")).toBeVisible()
  await expect(
    page.getByRole("button", { name: "Revisar pedido" })
  ).toContainText("R$ 213,50")
})

test("a submitted order reaches the queue with a notification", async ({
  company,
  openAppAs,
}) => {
  const restaurantPage = await openAppAs(company.restaurant)
  const notificationTitles = await restaurantPage.evaluateHandle(() => {
    const titles: string[] = []
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options)
        titles.push(title)
      }
    }
    return titles
  })
  const supervisorPage = await openAppAs(company.supervisor)
  await selectPeople(supervisorPage, 7)

  await submitDraft(supervisorPage)

  await expect(getVisibleText(restaurantPage, "Pendentes · 1")).toBeVisible({
    timeout: 5000,
  })
  await expect
    .poll(() => notificationTitles.jsonValue())
    .toEqual(["Novo pedido nº 1"])
})

test("the usual order takes three taps", async ({
  backend,
  company,
  openAppAs,
}) => {
  await createOrder(backend, company, {
    at: new Date("2026-12-01T08:30Z"),
    status: "picked_up",
  })
  const page = await openAppAs(company.supervisor)

  await tapButton(page, "Repetir último")
  await tapButton(page, "Revisar pedido")
  await tapButton(page, "Enviar pedido")

  await expect(
    page.getByRole("dialog", { name: "Pedido nº 2 enviado" })
  ).toContainText("R$ 213,50")
})

test("a person who is already ordered blocks the submit by name", async ({
  backend,
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)
  await selectPeople(page, 2)
  await createOrder(backend, company, {
    employeeIds: company.employeeIds.slice(0, 1),
  })

  await submitDraft(page)

  await expect(page.getByRole("alert")).toHaveText(
    "Adriana Conceição Lima já está no pedido nº 1."
  )
})

test("offline, the order is not sent and the draft is kept", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.supervisor)
  await selectPeople(page, 7)
  await page.context().setOffline(true)
  await expect(getVisibleText(page, "Sem conexão com o servidor")).toBeVisible()

  await submitDraft(page)

  await expect(page.getByRole("alert")).toHaveText(
    "Sem conexão — pedido não enviado"
  )
  await page.context().setOffline(false)
  await page.reload()
  await expect(getVisibleText(page, "7 de 10 presentes")).toBeVisible()
})
