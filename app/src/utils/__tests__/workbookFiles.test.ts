import "locales/i18n"

import { buildTeam } from "testing/records"
import { HEADER, writeRows, writeWorkbook } from "testing/workbooks"
import { CFB, read, utils } from "xlsx"

import { buildTemplateWorkbook } from "../buildTemplateWorkbook"
import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import { adriana, ADRIANA_CELLS, editEntry, getProblem } from "./support"

const TABLE = [HEADER, ADRIANA_CELLS]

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
  [".xlsx", writeCompoundFile("EncryptedPackage")],
  [
    ".ods",
    editEntry(
      writeRows(TABLE, "ods"),
      "META-INF/manifest.xml",
      () => "<manifest:encryption-data>"
    ),
  ],
])("refuses a password-protected %s", (_extension, bytes) => {
  expect(getProblem(bytes)).toEqual({ code: "password_protected" })
})

it.each(["A1:XFD1048576", "A1"])("ignores a declared range of %s", (range) => {
  const bytes = editEntry(writeRows(TABLE), "xl/worksheets/sheet1.xml", (xml) =>
    xml.replace("A1:C2", range)
  )

  expect(parseEmployeeWorkbook(bytes)).toEqual([{ rowNumber: 2, ...adriana }])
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
