import { buffer } from "node:stream/consumers"

import { formatDate } from "@matula/domain/format/dates"
import { addCalendarDays, resolvePeriod } from "@matula/domain/time/calendar"
import { getToday } from "@matula/domain/time/localTime"
import type { Page } from "@playwright/test"
import { parse } from "csv-parse/sync"

import type { SampleCompany } from "../../server/src/testing/insertSampleCompany"
import { readPdfPages } from "../../server/src/testing/readPdfPages"
import { getVisibleText, openTab, tapButton } from "../support/actions"
import { createOrder } from "../support/api"
import { expect, test } from "../support/fixtures"
import type { Backend } from "../support/startBackend"

function getLastMonth() {
  return resolvePeriod("lastMonth", getToday(new Date()))
}

function getMorning(date: string) {
  return new Date(`${date}T05:30:00-03:00`)
}

async function downloadExport(page: Page, format: "CSV" | "PDF") {
  await tapButton(page, "Exportar")
  await page.getByRole("radio", { name: format }).tap()
  const downloadEvent = page.waitForEvent("download")
  await tapButton(page, `Exportar ${format}`)
  const download = await downloadEvent
  return {
    fileName: download.suggestedFilename(),
    bytes: await buffer(await download.createReadStream()),
  }
}

/** 10 lunches at R$ 19,90 just before last month, and 10 at R$ 22,00 in it. */
async function createOrdersAcrossPriceChange(
  backend: Backend,
  company: SampleCompany
) {
  const firstDate = getLastMonth().startDate
  const pricesByDate = {
    [addCalendarDays(firstDate, -1)]: 1990,
    [firstDate]: 2200,
  }
  for (const [date, priceLunch] of Object.entries(pricesByDate)) {
    await backend.db
      .updateTable("settings")
      .set({ priceLunch })
      .where("companyId", "=", company.id)
      .execute()
    await createOrder(backend, company, {
      type: "office",
      status: "picked_up",
      employeeIds: company.employeeIds,
      at: getMorning(date),
    })
  }
}

/** From the 21st of the month before last to the 20th of last month. */
async function selectInvoicePeriod(page: Page) {
  await tapButton(page, /^Período:/)
  await tapButton(page, "Mês anterior")
  await page.getByRole("checkbox", { name: ", 20/" }).tap()
  await tapButton(page, "Mês anterior")
  await page.getByRole("checkbox", { name: ", 21/" }).tap()
  await tapButton(page, "Aplicar")
}

test("the exported CSV's totals per meal and per day match the orders", async ({
  backend,
  company,
  openAppAs,
}) => {
  const { startDate: firstDate, endDate } = getLastMonth()
  const secondDate = addCalendarDays(firstDate, 1)
  const at = getMorning(firstDate)
  await createOrder(backend, company, { at })
  await createOrder(backend, company, { at, type: "dinner" })
  await createOrder(backend, company, { at: getMorning(secondDate) })
  await createOrder(backend, company)
  const page = await openAppAs(company.management)
  await openTab(page, "Relatórios")

  await tapButton(page, /^Período:/)
  await page.getByRole("radio", { name: "Mês passado" }).tap()
  const { fileName, bytes } = await downloadExport(page, "CSV")

  const records = parse(bytes, { bom: true, columns: true, delimiter: ";" })
  await expect(getVisibleText(page, "Custo total · 3 pedidos")).toBeVisible()
  expect(fileName).toBe(`custo-por-dia_${firstDate}_a_${endDate}.csv`)
  expect(records.slice(0, 3)).toMatchObject([
    { Data: formatDate(firstDate), "Custo total": "353,50" },
    { Data: formatDate(secondDate), "Custo total": "213,50" },
    { "Custo total": "0,00" },
  ])
  expect(records.at(-1)).toMatchObject({
    Data: "Total",
    "Custo do café": "119,00",
    "Custo do almoço": "308,00",
    "Custo do jantar": "140,00",
    "Custo total": "567,00",
  })
})

test("the statement from the 21st to the 20th exports a line per price", async ({
  backend,
  company,
  openAppAs,
}) => {
  await createOrdersAcrossPriceChange(backend, company)
  const page = await openAppAs(company.admin)
  await openTab(page, "Relatórios")

  await selectInvoicePeriod(page)
  await tapButton(page, "Medição dos restaurantes")
  const { bytes } = await downloadExport(page, "PDF")

  const [text] = await readPdfPages(bytes)
  expect(text).toContain("10 19,90 199,00")
  expect(text).toContain("10 22,00 220,00")
  expect(text).toContain("Total 20 419,00")
})

test("the restaurant reads the same statement in History", async ({
  backend,
  company,
  openAppAs,
}) => {
  await createOrdersAcrossPriceChange(backend, company)
  const page = await openAppAs(company.restaurant)
  await openTab(page, "Histórico")

  await selectInvoicePeriod(page)

  await expect(page.getByRole("button", { name: "almoços ×" })).toHaveText([
    /10 almoços ×\sR\$\s19,90R\$ 199,00/,
    /10 almoços ×\sR\$\s22,00R\$ 220,00/,
  ])
  await expect(page.getByLabel("Retirado: R$ 419,00")).toBeVisible()
})
