import "locales/i18n"

import PizZip from "pizzip"
import { buildTeam } from "testing/records"
import { buildSheet, HEADER, writeRows, writeWorkbook } from "testing/workbooks"
import { CFB, read, utils } from "xlsx"

import { buildTemplateWorkbook } from "../buildTemplateWorkbook"
import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import { adriana, ADRIANA_CELLS, getProblem } from "./support"

const TABLE = [HEADER, ADRIANA_CELLS]
const OVERSIZED_ROWS = Array(15_001).fill(["Ponto"])

function replaceEntry(bytes: Uint8Array, path: string, content: string) {
  return new PizZip(bytes).file(path, content).generate({ type: "uint8array" })
}

function writeCompoundFile(streamName: string) {
  const container = CFB.utils.cfb_new()
  CFB.utils.cfb_add(container, streamName, [0])
  return Uint8Array.from(CFB.write(container, { type: "array" }))
}

it.each(["xlsx", "xls", "ods"] as const)("reads the %s format", (bookType) => {
  expect(parseEmployeeWorkbook(writeRows(TABLE, bookType))).toEqual([
    { rowNumber: 2, ...adriana },
  ])
})

it.each(["xls", "ods"] as const)(
  "keeps the zeros that a number displays in an .%s",
  (bookType) => {
    // An .ods cell that inherits its column's format has only the displayed text.
    const format = bookType === "xls" ? "00000" : undefined
    const bytes = writeRows(
      [HEADER, [{ t: "n", v: 412, w: "00412", z: format }, "Adriana", "A"]],
      bookType
    )

    expect(parseEmployeeWorkbook(bytes)[0]?.registration).toBe("00412")
  }
)

it.each([
  ["CSV", Buffer.from("Matrícula;Nome;Equipe\r\n00412;Adriana;Plantio 1")],
  ["HTML", Buffer.from("<table><tr><td>Matrícula</td></tr></table>")],
  ["PDF", Buffer.from("%PDF-1.7")],
  ["a Word document", writeCompoundFile("WordDocument")],
])("refuses %s as another format", (_format, bytes) => {
  expect(getProblem(bytes)).toEqual({ code: "unsupported_format" })
})

it.each(["biff2", "biff5"] as const)(
  "decodes Windows-1252 text in a %s .xls",
  (bookType) => {
    // The library writes only ASCII in these formats.
    const bytes = Buffer.from(
      writeRows(
        [
          ["Chapa", "Nome", "Turma"],
          ["1", "Ana D??vila", "A"],
        ],
        bookType
      )
    )
    bytes.set([0x92, 0xc1], bytes.indexOf("??vila"))

    expect(parseEmployeeWorkbook(bytes)[0]?.fullName).toBe("Ana D’Ávila")
  }
)

it("refuses an empty file", () => {
  expect(getProblem(new Uint8Array())).toEqual({ code: "empty_file" })
})

it("refuses a file over 10 MB", () => {
  expect(getProblem(new Uint8Array(10 * 1024 * 1024 + 1))).toEqual({
    code: "file_too_large",
  })
})

it.each([
  [".xls", writeCompoundFile("encryption")],
  [
    ".ods",
    replaceEntry(
      writeRows(TABLE, "ods"),
      "META-INF/manifest.xml",
      "<manifest:encryption-data>"
    ),
  ],
])("refuses a password-protected %s", (_extension, bytes) => {
  expect(getProblem(bytes)).toEqual({ code: "password_protected" })
})

it("refuses a truncated file as damaged", () => {
  expect(getProblem(writeRows(TABLE).slice(0, 2000))).toEqual({
    code: "damaged_file",
  })
})

it("refuses a file with one altered byte as damaged", () => {
  const bytes = Buffer.from(writeRows(TABLE))
  bytes.write("9", bytes.indexOf("00412"))

  expect(getProblem(bytes)).toEqual({ code: "damaged_file" })
})

it.each(["A1:XFD1048576", "A1"])("ignores a declared range of %s", (range) => {
  const bytes = writeRows(TABLE)
  const path = "xl/worksheets/sheet1.xml"
  const xml = String(new PizZip(bytes).file(path)?.asText())

  const rows = parseEmployeeWorkbook(
    replaceEntry(bytes, path, xml.replace("A1:C2", range))
  )

  expect(rows).toEqual([{ rowNumber: 2, ...adriana }])
})

it("reads 5,000 rows", () => {
  const bytes = writeRows([HEADER, ...Array(5000).fill(ADRIANA_CELLS)])

  expect(parseEmployeeWorkbook(bytes)).toHaveLength(5000)
})

it("refuses 5,001 rows", () => {
  const bytes = writeRows([HEADER, ...Array(5001).fill(ADRIANA_CELLS)])

  expect(getProblem(bytes)).toEqual({ code: "too_many_rows" })
})

it("refuses an oversized sheet before searching it for a header", () => {
  expect(getProblem(writeRows(OVERSIZED_ROWS))).toEqual({
    code: "too_many_rows",
  })
})

it("reads a table beside an oversized sheet", () => {
  const bytes = writeWorkbook({
    Ponto: buildSheet(OVERSIZED_ROWS),
    Ativos: buildSheet(TABLE),
  })

  expect(parseEmployeeWorkbook(bytes)).toMatchObject([adriana])
})

it("does not count a formula that is filled down below the table", () => {
  const formulaRows = Array(15_001).fill([{ t: "s", f: "TRIM(E1)", v: "" }])

  const rows = parseEmployeeWorkbook(writeRows([...TABLE, ...formulaRows]))

  expect(rows).toMatchObject([adriana])
})

describe("the template", () => {
  const { bytes } = buildTemplateWorkbook([buildTeam({ name: "=1+1" })])
  const { Funcionários: employeeSheet = {}, Equipes: teamSheet = {} } = read(
    new Uint8Array(bytes),
    {
      cellNF: true,
      sheetStubs: true,
    }
  ).Sheets

  it("lists the teams as text", () => {
    expect(utils.sheet_to_formulae(teamSheet)).toEqual([
      "A1='Equipes cadastradas",
      "B1='Frente",
      "A2='=1+1",
      "B2='Fazenda Boa Vista",
    ])
  })

  it("formats the registration column as Text", () => {
    expect([employeeSheet.A2.z, employeeSheet.A5001.z]).toEqual(["@", "@"])
  })

  it("parses once it is filled in", () => {
    const filledSheet = utils.sheet_add_aoa(
      { ...employeeSheet },
      [ADRIANA_CELLS],
      { origin: "A2" }
    )

    const rows = parseEmployeeWorkbook(
      writeWorkbook({ filledSheet, teamSheet })
    )

    expect(rows).toEqual([{ rowNumber: 2, ...adriana }])
  })
})
