import { buildSheet, HEADER, writeRows, writeWorkbook } from "testing/workbooks"
import { utils, type WorkBook } from "xlsx"

import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import { openArchive } from "../workbook/archive/openArchive"
import { extractWorkbookStream } from "../workbook/xls/extractWorkbookStream"
import { openXls } from "../workbook/xls/openXls"
import { adriana, ADRIANA_CELLS, getProblem, parseRows } from "./support"

/** More filled rows than the parser reads before it decides on a refusal. */
const UNRELATED_ROWS = Array(6001).fill([null, null, null, 8])

function buildTable(rowCount: number) {
  return [HEADER, ...Array(rowCount).fill(ADRIANA_CELLS)]
}

it("reads 5,000 rows", () => {
  expect(parseRows(buildTable(5000))).toHaveLength(5000)
})

it("refuses 5,001 rows", () => {
  expect(getProblem(writeRows(buildTable(5001)))).toEqual({
    code: "too_many_rows",
  })
})

it("refuses a long table before it reads the invalid cell at the end", () => {
  const bytes = writeRows([...buildTable(6000), [1.5, "Ana", "Plantio 1"]])

  expect(getProblem(bytes)).toEqual({ code: "too_many_rows" })
})

it("reads an employee below thousands of other rows", () => {
  const rows = parseRows([HEADER, ...UNRELATED_ROWS, ADRIANA_CELLS])

  expect(rows).toEqual([{ rowNumber: 6003, ...adriana }])
})

it("reads a table beside a long, unrelated sheet", () => {
  const bytes = writeWorkbook({
    Ponto: buildSheet(UNRELATED_ROWS),
    Ativos: buildSheet(buildTable(1)),
  })

  expect(parseEmployeeWorkbook(bytes)).toMatchObject([adriana])
})

it("offers a short table beside one that is over the limit", () => {
  const bytes = writeWorkbook({
    Demitidos: buildSheet(buildTable(6001)),
    Ativos: buildSheet(buildTable(1)),
  })

  expect(getProblem(bytes)).toEqual({
    code: "several_sheets",
    sheets: [
      { name: "Demitidos", rowCount: 6001 },
      { name: "Ativos", rowCount: 1 },
    ],
  })
})

describe.each([
  ["xlsx", openArchive],
  ["ods", openArchive],
  ["xls", (bytes: Uint8Array) => openXls(extractWorkbookStream(bytes))],
] as const)("the head of an .%s", (bookType, openReader) => {
  const sheets = {
    First: buildSheet(
      [["a"], [], [{ t: "z", z: "@" }], ["b"], ["c"]],
      ["A1:A2"]
    ),
    Second: buildSheet([["d"], [5], [6], ["g"]]),
  }

  function parseHead(rowCount: number) {
    return openReader(writeWorkbook(sheets, { bookType })).parseHead(rowCount)
  }

  function listCells(workbook: WorkBook | null) {
    return Object.values(workbook?.Sheets ?? {}).map((sheet) =>
      utils.sheet_to_formulae(sheet)
    )
  }

  it("has the first filled rows of each sheet", () => {
    expect(listCells(parseHead(2))).toEqual([
      ["A1='a", "A4='b"],
      ["A1='d", "A2=5"],
    ])
  })

  it("keeps the merged ranges", () => {
    const merges = parseHead(2)?.Sheets.First?.["!merges"]

    expect(merges).toEqual([utils.decode_range("A1:A2")])
  })

  it("is null when no sheet has more rows", () => {
    expect(parseHead(4)).toBeNull()
  })
})
