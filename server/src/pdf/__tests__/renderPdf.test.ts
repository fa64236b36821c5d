import { expect, it } from "vitest"

import { readPdfPages } from "../../testing/readPdfPages"
import { createTable, type PdfRow } from "../createTable"
import { renderPdf } from "../renderPdf"

async function renderTablePages(rows: PdfRow[]) {
  const columns = [
    { title: "Equipe", weight: 12 },
    { title: "Custo", weight: 1, isNumeric: true },
  ]
  const pdf = await renderPdf(
    {
      orientation: "landscape",
      title: "Custos",
      subtitle: "Janeiro",
      companies: [],
      details: [],
      issuedBy: "Paula Azevedo",
      issuedAt: new Date("2027-01-08T21:30-03:00"),
    },
    [createTable({ columns, rows })]
  )
  return readPdfPages(pdf)
}

const sixtyRows = Array(60).fill({ cells: ["Plantio", "R$ 1,00"] })

it("starts every later page with the table's header", async () => {
  const [, ...laterPages] = await renderTablePages(sixtyRows)

  expect(laterPages.map((page) => page.split("\n")[0])).toEqual([
    "Equipe Custo",
    "Equipe Custo",
  ])
})

it("ends every page with the issuer and the page number", async () => {
  const pages = await renderTablePages(sixtyRows)

  const issue =
    "Matula · Custos · Emitido por Paula Azevedo em 08/01/2027 21:30"
  expect(pages.map((page) => page.split("\n").at(-1))).toEqual([
    `${issue} Página 1 de 3`,
    `${issue} Página 2 de 3`,
    `${issue} Página 3 de 3`,
  ])
})

it("keeps an amount that is wider than its column on one line", async () => {
  const [page] = await renderTablePages([{ cells: ["A", "R$ 12.345.678,90"] }])

  expect(page).toContain("R$ 12.345.678,90")
})

it("omits emoji, which the font lacks", async () => {
  const [page] = await renderTablePages([{ cells: ["Viveiro🌱❤️ nº 2"] }])

  expect(page).toContain("\nViveiro nº 2\n")
})
