import { insertUser } from "../../server/src/testing/insertRecords"
import { insertSampleCompany } from "../../server/src/testing/insertSampleCompany"
import {
  getVisibleText,
  openTab,
  selectPeople,
  signInAsUser,
  tapButton,
} from "../support/actions"
import { createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"

test("an unknown e-mail is told that the company grants access", async ({
  openApp,
}) => {
  const page = await openApp()

  await page
    .getByRole("textbox", { name: "E-mail" })
    .fill("nobody@matula.example")
  await tapButton(page, "Receber código")

  await expect(page.getByRole("alert")).toHaveText(
    "O acesso é concedido pela sua empresa"
  )
})

test("the code screen's URL asks for the e-mail first", async ({ openApp }) => {
  const page = await openApp()

  await page.goto("/entrar/codigo")

  await expect(page.getByRole("textbox", { name: "E-mail" })).toBeVisible()
})

test("the session and the open screen survive a reload", async ({
  backend,
  company,
  openApp,
}) => {
  const order = await createOrder(backend, company)
  const page = await openApp()
  await signInAsUser(page, backend, company.supervisor.email)
  await openTab(page, "Pedidos")
  await tapButton(page, "nº 1")
  await page.waitForURL(`/pedidos/${order.id}`)

  await page.reload()

  await expect(page.getByRole("heading", { name: "Pedido nº 1" })).toBeVisible()
})

test("a screen opened by its URL goes back to the home tab", async ({
  backend,
  company,
  openAppAs,
}) => {
  const order = await createOrder(backend, company)
  const page = await openAppAs(company.restaurant)
  await page.goto(`/pedidos/${order.id}`)

  await tapButton(page, "Voltar")

  await expect(page).toHaveURL("/fila")
})

test("switching to a company with another role switches the tabs", async ({
  backend,
  company,
  openAppAs,
}) => {
  const { id: companyId } = await insertSampleCompany(
    backend.db,
    new Date(),
    "Construtora Ipê"
  )
  await insertUser(
    backend.db,
    { companyId, role: "management", email: company.supervisor.email },
    new Date()
  )
  const page = await openAppAs(company.supervisor)
  await tapButton(page, "Florestal Araguaia")

  await openTab(page, "Perfil")
  await tapButton(page, "Trocar de empresa")
  await page.getByRole("radio", { name: "Construtora Ipê" }).tap()

  await expect(page.getByRole("tab")).toHaveText([
    "Painel",
    "Pedidos",
    "Relatórios",
  ])
  await expect(page).toHaveURL("/painel")
})

test("the device keeps nothing of the previous user", async ({
  backend,
  company,
  openAppAs,
}) => {
  const otherCompany = await insertSampleCompany(
    backend.db,
    new Date(),
    "Construtora Ipê"
  )
  const page = await openAppAs(company.supervisor)
  await selectPeople(page, 2)
  await openTab(page, "Perfil")
  await tapButton(page, "Sair")
  await tapButton(page, "Sair da conta")

  await signInAsUser(page, backend, otherCompany.supervisor.email)

  await expect(getVisibleText(page, "0 de 10 presentes")).toBeVisible()
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(company.team.id)
})
