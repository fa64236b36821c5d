import type { Page } from "@playwright/test"
import { sql } from "kysely"

import {
  getVisibleText,
  openTab,
  selectPeople,
  signInAsUser,
  submitDraft,
  tapButton,
} from "../support/actions"
import { expect, test } from "../support/fixtures"

const admin = { email: "paula@agronorte.example" }
const restaurantUser = { email: "lucia@cantina.example" }
const supervisor = { email: "marcos@agronorte.example" }

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).fill(text)
  }
}

async function completeChecklist(page: Page) {
  await tapButton(page, "Definir preços")
  await fillFields(page, { Café: "8,5", Almoço: "22", Jantar: "20" })
  await tapButton(page, "Salvar")

  await tapButton(page, "Criar frente")
  await fillFields(page, { "Nome da frente": "Fazenda Boa Vista" })
  await tapButton(page, "Criar frente")

  await tapButton(page, "Criar equipe")
  await fillFields(page, { "Nome da equipe": "Plantio 1" })
  await tapButton(page, "Criar equipe")

  await tapButton(page, "Adicionar funcionário")
  await fillFields(page, {
    "Nome completo": "João Batista Ramos",
    Matrícula: "00298",
  })
  await tapButton(page, "Adicionar funcionário")

  await tapButton(page, "Cadastrar restaurante")
  await fillFields(page, {
    "Nome do restaurante": "Cantina do Cerrado",
    Almoço: "24",
  })
  await tapButton(page, "Cadastrar restaurante")

  await tapButton(page, "Convidar restaurante")
  await fillFields(page, {
    Nome: "Lúcia Andrade",
    "E-mail": restaurantUser.email,
  })
  await page.getByRole("radio", { name: "Todas as frentes" }).tap()
  await tapButton(page, "Conceder acesso")

  await tapButton(page, "Convidar supervisor")
  await fillFields(page, {
    Nome: "Marcos Teixeira",
    "E-mail": supervisor.email,
  })
  await tapButton(page, "Conceder acesso")
}

test("a company made by create_company reaches a picked-up order through the screens", async ({
  backend,
  openApp,
}) => {
  async function signInOnNewDevice({ email }: { email: string }) {
    const page = await openApp()
    await signInAsUser(page, backend, email)
    return page
  }
  await sql`SELECT create_company('Agro Norte', '11.444.777/0001-61', ${admin.email}, 'Paula Azevedo')`.execute(
    backend.db
  )

  const adminPage = await signInOnNewDevice(admin)
  await completeChecklist(adminPage)
  await expect(getVisibleText(adminPage, /^Tudo pronto/)).toBeVisible()
  await expect(adminPage.getByText("Prepare o primeiro pedido")).toHaveCount(0)
  await openTab(adminPage, "Equipes")
  await expect(
    getVisibleText(adminPage, "Marcos Teixeira · 1 pessoa")
  ).toBeVisible()

  const supervisorPage = await signInOnNewDevice(supervisor)
  await selectPeople(supervisorPage, 1)
  await submitDraft(supervisorPage)
  await tapButton(supervisorPage, "Acompanhar pedido")

  const restaurantPage = await signInOnNewDevice(restaurantUser)
  await tapButton(restaurantPage, "Iniciar preparo")
  await tapButton(restaurantPage, "Marcar como pronto")
  await tapButton(supervisorPage, "Confirmar retirada")

  await expect(
    supervisorPage
      .getByRole("list", { name: "Andamento" })
      .getByRole("listitem")
      .last()
  ).toHaveText(/^Retirado.*Marcos Teixeira/)
  await expect(getVisibleText(supervisorPage, /^R\$\s32,50$/)).toBeVisible()
})
