import { ORDER_STATUSES } from "@matula/domain/orders/enums"
import type { Page } from "@playwright/test"

import {
  insertSupplier,
  insertUser,
} from "../../server/src/testing/insertRecords"
import {
  insertSampleCompany,
  type SampleCompany,
} from "../../server/src/testing/insertSampleCompany"
import {
  getVisibleText,
  openTab,
  selectPeople,
  tapButton,
} from "../support/actions"
import { callApi, createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"
import type { Backend } from "../support/startBackend"

const WRITE_CONTROL_PATTERN =
  /^(Adicionar|Avaliar|Cancelar|Conceder|Confirmar|Definir|Desativar|Editar|Enviar|Importar|Iniciar|Marcar|Mover|Nov[ao]|Reativar|Remover|Revisar|Salvar)\b/

/** An inactive tab stays in the page, but has no `main` role. */
function getScreenText(page: Page, text: string) {
  return getVisibleText(page.getByRole("main"), text)
}

function getWriteControls(page: Page) {
  return page.getByRole("button", { name: WRITE_CONTROL_PATTERN })
}

/** Makes the company's manager a spectator of a second company. */
async function joinSecondCompany(
  { db }: Backend,
  { management }: SampleCompany
) {
  const company = await insertSampleCompany(db, new Date(), "Construtora Ipê")
  await insertUser(
    db,
    { companyId: company.id, role: "spectator", email: management.email },
    new Date()
  )
  return company
}

async function typeLunchPrice(page: Page, text: string) {
  await openTab(page, "Ajustes")
  await tapButton(page, "Preços das refeições")
  await page.getByRole("textbox", { name: "Almoço" }).fill(text)
}

function getMonthCost(page: Page) {
  return page.getByRole("button", { name: /^Custo de .* até hoje/ })
}

test("a spectator sees no control that writes", async ({
  backend,
  company,
  openAppAs,
}) => {
  const orders = []
  for (const [index, status] of ORDER_STATUSES.entries()) {
    const employeeIds = company.employeeIds.slice(index, index + 1)
    orders.push(await createOrder(backend, company, { status, employeeIds }))
  }
  const page = await openAppAs(company.spectator)

  async function expectReadOnlyScreen(loadedText: string) {
    await expect(getScreenText(page, loadedText).first()).toBeVisible()
    await expect(getWriteControls(page)).toHaveCount(0)
  }

  await expect(page.getByRole("tab")).toHaveText([
    "Painel",
    "Pedidos",
    "Relatórios",
  ])
  await expectReadOnlyScreen("Pedidos de hoje")
  await tapButton(page, "Fazenda Boa Vista")
  await expectReadOnlyScreen("Plantio 1 · Campo · nº 1")
  await tapButton(page, "Voltar")
  await openTab(page, "Relatórios")
  await expectReadOnlyScreen("Por refeição")
  await openTab(page, "Pedidos")
  await expectReadOnlyScreen("Plantio 1 · Campo · nº 1")
  for (const { orderNumber } of orders) {
    await tapButton(page, `nº ${orderNumber}`)
    await expectReadOnlyScreen("Pedido enviado")
    await tapButton(page, "Voltar")
  }
})

test("the dashboard follows a new order without a reload", async ({
  backend,
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.management)
  const frontRow = page.getByRole("button", { name: "Fazenda Boa Vista" })
  await expect(frontRow).toContainText("1 equipe sem pedido")

  await createOrder(backend, company, { status: "ready" })

  await expect(frontRow).toHaveText("Fazenda Boa Vista7 pessoasPronto · 1")
  await expect(getMonthCost(page)).toContainText("R$ 213,50")
})

test("a company's share of the consolidated cost opens its report", async ({
  backend,
  company,
  openAppAs,
}) => {
  const otherCompany = await joinSecondCompany(backend, company)
  await createOrder(backend, company, { type: "field" })
  await createOrder(backend, otherCompany, { type: "dinner" })
  const page = await openAppAs(company.management)
  await tapButton(page, "Todas as empresas")
  await expect(getMonthCost(page)).toContainText("R$ 353,50")

  await tapButton(page, "Construtora Ipê: R$ 140,00")

  await expect(page).toHaveURL(/relatorios/)
  await expect(getScreenText(page, "R$ 140,00").first()).toBeVisible()
  await expect(getScreenText(page, "R$ 353,50")).toHaveCount(0)
})

test("the chosen company is remembered after a reload", async ({
  backend,
  company,
  openAppAs,
}) => {
  await joinSecondCompany(backend, company)
  const page = await openAppAs(company.management)
  await tapButton(page, "Construtora Ipê")

  await tapButton(page, "Trocar de empresa")
  await page.getByRole("radio", { name: "Todas as empresas" }).tap()
  await expect(
    page.getByRole("button", { name: "Fazenda Boa Vista" })
  ).toHaveCount(2)
  await page.reload()

  await expect(
    page.getByRole("button", { name: "Trocar de empresa" })
  ).toHaveText("Todas as empresas")
})

test("an open Today screen picks up changed people, prices and restaurants", async ({
  backend,
  company,
  openAppAs,
}) => {
  const { id: companyId, admin } = company
  const page = await openAppAs(company.supervisor)
  await selectPeople(page, 2)

  await test.step("people", async () => {
    const employee = {
      companyId,
      teamId: company.team.id,
      fullName: "Abel Moreira",
      registration: "00900",
    }
    await callApi(backend, admin, "POST", "/employees", employee)

    await expect(
      page.getByRole("checkbox", { name: "Abel Moreira" })
    ).toBeVisible()
  })

  await test.step("prices", async () => {
    const adminPage = await openAppAs(admin)
    await typeLunchPrice(adminPage, "25")
    await tapButton(adminPage, "Salvar")

    await expect(
      page.getByRole("button", { name: "Revisar pedido" })
    ).toContainText("R$ 67,00")
  })

  await test.step("restaurants", async () => {
    await tapButton(page, "Revisar pedido")
    const { id: supplierId } = await insertSupplier(backend.db, {
      companyId,
      name: "Fogão de Lenha",
      frontIds: [company.front.id],
    })
    await callApi(backend, admin, "POST", "/memberships", {
      companyId,
      email: "geraldo@fogao.example",
      name: "Geraldo Pires",
      role: "restaurant",
      frontIds: [],
      supplierId,
    })

    await expect(getVisibleText(page, "Fogão de Lenha")).toBeVisible()
  })
})

test("the browser asks before it discards an edited price", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.admin)
  await typeLunchPrice(page, "25")
  const dialog = page.waitForEvent("dialog")

  await page.close({ runBeforeUnload: true })

  expect((await dialog).type()).toBe("beforeunload")
})
