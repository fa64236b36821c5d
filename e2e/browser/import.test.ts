import type { Page } from "@playwright/test"
import { utils, write } from "xlsx"

import { getVisibleText, tapButton } from "../support/actions"
import { expect, test } from "../support/fixtures"

const TABLE = [
  ["Matrícula", "Nome completo", "Equipe"],
  ["00501", "Ângela Matos", "Plantio 1"],
  ["00502", "Benedito Farias", "Plantio 1"],
  ["00503", "Cleonice Barros", "Plantio 9"],
  ["00504", "Damião Freitas", "Plantio 1"],
  ["00505", "Elza Moreira", "Plantio 1"],
  ["00506", "Fábio Assunção", "Plantio 1"],
  ["00507", "Geralda Pinto", "Plantio 1"],
  ["00508", "Hélio Brandão", "Topografia"],
  ["00509", "Iracema Dias", "Plantio 1"],
  ["00510", "Jurandir Melo", "Plantio 1"],
]

async function pickSpreadsheet(page: Page) {
  const workbook = utils.book_new(utils.aoa_to_sheet(TABLE))
  const fileChooser = page.waitForEvent("filechooser")
  await tapButton(page, "Escolher planilha")
  await (
    await fileChooser
  ).setFiles({
    name: "funcionarios.xlsx",
    mimeType: "application/octet-stream",
    buffer: write(workbook, { type: "buffer" }),
  })
}

test("10 rows with 2 unknown teams create 8 and list the 2 rejected", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.admin)
  await tapButton(page, "Importar")
  await pickSpreadsheet(page)

  await tapButton(page, "Importar 8 funcionários")

  await expect(page.getByLabel("Rejeitados: 2")).toBeVisible()
  await expect(page.getByLabel("Novos: 8")).toBeVisible()
  await expect(getVisibleText(page, /^Linha \d+$/)).toHaveText([
    "Linha 4",
    "Linha 9",
  ])
  await tapButton(page, "Ver funcionários")
  await expect(getVisibleText(page, "18 funcionários")).toBeVisible()
})

test("the xlsx library loads only once a file is picked", async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.admin)
  const scripts: Promise<string>[] = []
  page.on("response", (response) => {
    if (response.url().endsWith(".js")) {
      scripts.push(response.text())
    }
  })
  const isLibraryLoaded = async () =>
    (await Promise.all(scripts)).some((script) => script.includes("SheetJS"))
  await page.goto("/funcionarios/importar")
  await expect(getVisibleText(page, "Baixar planilha modelo")).toBeVisible()
  expect(await isLibraryLoaded()).toBe(false)

  await pickSpreadsheet(page)

  await expect.poll(isLibraryLoaded).toBe(true)
})
