import { readFile } from "node:fs/promises"

import { getToday } from "@matula/domain/time/localTime"
import type { Page } from "@playwright/test"

import { readPdfPages } from "../../server/src/testing/readPdfPages"
import { getVisibleText, openTab, tapButton } from "../support/actions"
import { callApi, createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"
import {
  addTeam,
  changeStatusAt,
  raiseLunchPriceAndIce,
  updateJoao,
} from "../support/sampleChanges"

function getMarchInstant(day: number) {
  return new Date(`2025-03-${day}T05:30-03:00`)
}

async function expectSearchResult(
  page: Page,
  searchText: string,
  expectedRow: RegExp
) {
  await page.getByRole("textbox", { name: "Buscar nº" }).fill(searchText)
  await expect(page.getByRole("button", { name: /· nº \d/ })).toHaveText([
    expectedRow,
  ])
}

function getTimelineSteps(page: Page) {
  return page.getByRole("list", { name: "Andamento" }).getByRole("listitem")
}

test.describe("which order is this, and which orders had this person", () => {
  test.beforeEach(async ({ backend, company }) => {
    const at = getMarchInstant(17)
    await createOrder(backend, company, { at })
    await createOrder(backend, company, {
      at,
      employeeIds: company.employeeIds.slice(9),
    })
  })

  test("an administrator searches from Reports", async ({
    company,
    openAppAs,
  }) => {
    const page = await openAppAs(company.admin)
    await openTab(page, "Relatórios")
    await tapButton(page, "Buscar pedido")

    await expectSearchResult(page, "joao", /nº\s1/)
    await expectSearchResult(page, "nº 2", /nº\s2/)
    await expectSearchResult(page, "0298", /nº\s1/)
  })

  test("a restaurant searches in History", async ({ company, openAppAs }) => {
    const page = await openAppAs(company.restaurant)
    await openTab(page, "Histórico")
    await page.getByRole("radio", { name: "Pedidos" }).tap()

    await expectSearchResult(page, "#2", /nº\s2/)
  })
})

test.describe("what did this person receive in March", () => {
  test("a name in an order opens that month", async ({
    backend,
    company,
    openAppAs,
  }) => {
    const { id: teamId } = await addTeam(backend, company)
    const order = await createOrder(backend, company, {
      at: getMarchInstant(17),
    })
    await createOrder(backend, company, {
      at: getMarchInstant(18),
      teamId,
      type: "dinner",
    })
    const page = await openAppAs(company.spectator)
    await page.goto(`/pedidos/${order.id}`)

    await tapButton(page, "João Batista Ramos")
    await page.waitForURL(/refeicoes/)
    await page.reload()

    await expect(getVisibleText(page, "R$ 50,50")).toBeVisible()
    await expect(page.getByRole("button", { name: /· nº \d/ })).toHaveText([
      /^18marJantarColheita.*Outra equipeR\$ 20,00$/,
      /^17marCafé e almoçoPlantio 1.*R\$ 30,50$/,
    ])
  })

  test("Employees opens it for a deactivated person", async ({
    backend,
    company,
    openAppAs,
  }) => {
    await createOrder(backend, company, { at: getMarchInstant(17) })
    await updateJoao(backend, company, { active: false })
    const page = await openAppAs(company.admin)
    await page.getByRole("textbox", { name: "Buscar nome" }).fill("joao")
    await tapButton(page, "João Batista Ramos")

    await tapButton(page, "Histórico de refeições")
    await tapButton(page, "Ver março")

    await expect(getVisibleText(page, "Café e almoço")).toBeVisible()
  })

  test("a restaurant cannot open it", async ({
    backend,
    company,
    openAppAs,
  }) => {
    const order = await createOrder(backend, company)
    const page = await openAppAs(company.restaurant)

    await page.goto(`/pedidos/${order.id}`)

    await expect(getVisibleText(page, "Adriana Conceição Lima")).toBeVisible()
    await expect(page.getByRole("button", { name: "Adriana" })).toHaveCount(0)
  })
})

test("who moved the order, when, and was it ready on time", async ({
  backend,
  company,
  openAppAs,
}) => {
  const { restaurant, supervisor } = company
  let order = await createOrder(backend, company, { at: getMarchInstant(17) })
  order = await changeStatusAt(backend, restaurant, order, "preparing", "05:34")
  order = await changeStatusAt(backend, restaurant, order, "ready", "06:42")
  await changeStatusAt(backend, supervisor, order, "picked_up", "06:50")
  const page = await openAppAs(company.management)

  await page.goto(`/pedidos/${order.id}`)

  await expect(getTimelineSteps(page)).toHaveText([
    /Pedido enviado.*05:30Marcos Teixeira · Supervisor$/,
    /Em preparo.*05:34Lúcia Andrade · Restaurante4 min depois$/,
    /Pronto.*06:42Lúcia.*1 h 8 min depois · previsto para 06:30.*12 min de atraso$/,
    /Retirado.*06:50Marcos Teixeira · Supervisor8 min depois$/,
  ])
})

test("why was the order cancelled", async ({ backend, company, openAppAs }) => {
  const order = await createOrder(backend, company)
  const page = await openAppAs(company.supervisor)
  await page.goto(`/pedidos/${order.id}`)
  await tapButton(page, "Cancelar pedido")
  await page.getByRole("textbox", { name: "Motivo" }).fill("Chuva forte")

  await tapButton(page, "Confirmar cancelamento")

  await expect(getTimelineSteps(page).last()).toHaveText(
    /Cancelado.*Marcos Teixeira · Supervisor.*Motivo: Chuva forte/
  )
})

test("is this restaurant usually on time", async ({
  backend,
  company,
  openAppAs,
}) => {
  const at = new Date(`${getToday(new Date())}T00:00-03:00`)
  await createOrder(backend, company, { at, type: "dinner", status: "ready" })
  const lateOrder = await createOrder(backend, company, {
    at,
    status: "preparing",
  })
  await changeStatusAt(backend, company.restaurant, lateOrder, "ready", "06:31")
  const page = await openAppAs(company.management)
  await openTab(page, "Relatórios")

  await page.getByRole("radio", { name: "Restaurante" }).tap()

  await expect(
    page.getByRole("button", { name: /Cantina do Cerrado.*50% no prazo/ })
  ).toBeVisible()
})

test("why did it cost that, and why that much ice", async ({
  backend,
  company,
  openAppAs,
}) => {
  await updateJoao(backend, company, {
    teamId: (await addTeam(backend, company)).id,
  })
  const order = await createOrder(backend, company)
  await raiseLunchPriceAndIce(backend, company)
  const page = await openAppAs(company.spectator)

  await page.goto(`/pedidos/${order.id}`)

  for (const text of [
    "7 almoços × R$ 22,00",
    "R$ 213,50",
    "7 pessoas × 1,5 L",
    "10,5 L ÷ 5 L por garrafão",
  ]) {
    await expect(getVisibleText(page, text)).toBeVisible()
  }
  await getVisibleText(page, "1 de outra equipe").scrollIntoViewIfNeeded()
  await expect(page.getByRole("button", { name: "João" })).toContainText(
    "Da equipe Colheita"
  )
})

test("who changed the price, moved the employee and granted access", async ({
  backend,
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.admin)
  await openTab(page, "Ajustes")
  await tapButton(page, "Histórico de alterações")

  await raiseLunchPriceAndIce(backend, company)
  await updateJoao(backend, company, {
    teamId: (await addTeam(backend, company)).id,
  })
  await callApi(backend, company.admin, "POST", "/memberships", {
    companyId: company.id,
    email: "fabio@auditoria.example",
    name: "Fábio Rezende",
    role: "spectator",
    frontIds: [],
  })

  await expect(page.getByRole("article")).toHaveCount(3)
  // FlashList draws a new first row at the top, but appends it to the document.
  await page.reload()
  await expect(page.getByRole("article")).toHaveText([
    /^Fábio Rezende\d\d:\d\dAcesso concedido por Paula Azevedo.*Espectador/,
    /^João Batista Ramos.*por Paula Azevedo.*de Plantio 1\s*para Colheita/,
    /por Paula AzevedoPreço do almoçode R\$ 22,00\s*para R\$ 24,50/,
  ])
})

test.describe("can I have that on paper", () => {
  test("the packing list downloads as a PDF", async ({
    backend,
    company,
    openAppAs,
  }) => {
    const order = await createOrder(backend, company, {
      at: getMarchInstant(17),
    })
    const page = await openAppAs(company.restaurant)
    await page.goto(`/pedidos/${order.id}`)
    await tapButton(page, "Compartilhar pedido")

    const [download] = await Promise.all([
      page.waitForEvent("download"),
      tapButton(page, "Romaneio em PDF"),
    ])

    expect(download.suggestedFilename()).toBe("romaneio-1-2025-03-17.pdf")
    expect(await readPdfPages(await readFile(await download.path()))).toEqual([
      expect.stringContaining("João Batista Ramos 00298"),
    ])
  })

  test("a browser without a share sheet copies the summary", async ({
    backend,
    company,
    openAppAs,
  }) => {
    const order = await createOrder(backend, company)
    const page = await openAppAs(company.supervisor, {
      permissions: ["clipboard-read", "clipboard-write"],
    })
    // Chromium has a share sheet on macOS and Windows.
    await page.addInitScript("delete Navigator.prototype.share")
    await page.goto(`/pedidos/${order.id}`)
    await tapButton(page, "Compartilhar pedido")

    await tapButton(page, "Resumo em texto")

    await expect(page.getByText("Resumo copiado")).toBeVisible()
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      "7 pessoas: 7 cafés e 7 almoços"
    )
  })
})
