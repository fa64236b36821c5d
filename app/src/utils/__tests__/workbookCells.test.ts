import { type CellValue, HEADER, writeRows } from "testing/workbooks"

import { adriana, getProblem, parseRows } from "./support"

function buildTable(registration: CellValue) {
  return [HEADER, [registration, "Adriana Conceição", "Plantio 1"]]
}

function parseRegistration(cell: CellValue) {
  return parseRows(buildTable(cell))[0]?.registration
}

it.each([
  [412, "General", "412"],
  [412, "00000", "00412"],
  [412, "0.00", "412"],
  [412, "00000.00", "00412"],
  [412, "0000-0", "0041-2"],
  [412, '"M"0000', "M0412"],
  [12345, "#,##0", "12345"],
  [12345, "_-* #,##0.00_-", "12345"],
  [2027010800387, "General", "2027010800387"],
  [2027010800387, "0.00E+00", "2027010800387"],
])(
  "reads the number %d in the format %s as %s",
  (value, format, expectedRegistration) => {
    expect(parseRegistration({ t: "n", v: value, z: format })).toBe(
      expectedRegistration
    )
  }
)

it.each([
  [" 00412\u00a0", "00412"],
  ["'00412", "00412"],
  ["４１２", "412"],
  ["12\u00a0345", "12345"],
  ["12.345-6", "12.345-6"],
  ["1E5", "1E5"],
])("reads the text %j as %s", (text, expectedRegistration) => {
  expect(parseRegistration(text)).toBe(expectedRegistration)
})

it("reads the saved result of a formula", () => {
  expect(
    parseRegistration({ t: "s", f: 'TEXT(412,"00000")', v: "00412" })
  ).toBe("00412")
})

it.each<[string, CellValue]>([
  ["an error value", { t: "e", v: 0x2a }],
  ["an error pasted as text", "#N/D"],
  ["a placeholder", "-"],
  ["a formula without a saved result", { t: "n", f: "D2" }],
])("reads %s as blank", (_kind, cell) => {
  expect(parseRegistration(cell)).toBe("")
})

it.each<[string, CellValue]>([
  ["date_cell", { t: "n", v: 46_023, z: "dd/mmm" }],
  ["inexact_number", 12.34],
  ["inexact_number", 1_234_567_890_123_450],
  ["inexact_number", "2,02701E+12"],
])("refuses with %s, naming the cell, the registration %j", (code, cell) => {
  expect(getProblem(writeRows(buildTable(cell)))).toEqual({
    code,
    sheetName: "Plan1",
    cellAddress: "A2",
  })
})

it("normalizes spacing and accents", () => {
  const rows = parseRows([
    HEADER,
    ["00412", " Adriana\n Conceição".normalize("NFD"), "Plantio\u00a0 1\u200b"],
  ])

  expect(rows).toMatchObject([adriana])
})

it("reads a team that is a number", () => {
  expect(parseRows([HEADER, ["00412", "Adriana", 7]])[0]?.teamName).toBe("7")
})

it("reads the 0 of an empty lookup as a blank name", () => {
  expect(parseRows([HEADER, ["00412", 0, "Plantio 1"]])[0]?.fullName).toBe("")
})
