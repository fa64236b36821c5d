import { buildSheet, HEADER, writeRows, writeWorkbook } from "testing/workbooks"

import { parseEmployeeWorkbook } from "../parseEmployeeWorkbook"
import {
  adriana,
  ADRIANA_CELLS,
  CICERO_CELLS,
  editEntry,
  getProblem,
  parseRows,
} from "./support"

describe("the header", () => {
  it("is found below titles, in any column order, among other columns", () => {
    const rows = parseRows([
      ["Cadastro"],
      [null, "Setor:", "Todos"],
      [null, "Equipe", "CPF", "Nome", "Matrícula"],
      [null, "Plantio 1", "123", "Adriana Conceição", "00412"],
    ])

    expect(rows).toEqual([{ rowNumber: 4, ...adriana }])
  })

  it.each([
    [" MATRICULA ", "nome_completo", "EQUIPE:"],
    ["Chapa", "Nome do\nfuncionário", "Turma"],
    ["R.E.", "Funcionário(a)", "SECAO"],
    ["Registro", "Colaborador", "Setor"],
    ["Cadastro", "Nome *", "Lotação"],
    ["registration", "full name", "team"],
  ])("matches %j, %j and %j", (...header) => {
    expect(parseRows([header, ADRIANA_CELLS])).toMatchObject([adriana])
  })

  it("prefers Matrícula, Nome completo and Equipe to their alternatives", () => {
    const rows = parseRows([
      ["Registro", "Nome", "Setor", ...HEADER],
      ["77", "Adriana", "Campo", ...ADRIANA_CELLS],
    ])

    expect(rows).toMatchObject([adriana])
  })

  it("may span two rows of merged cells", () => {
    const sheet = buildSheet(
      [
        ["Matrícula", "Funcionário", null, "Equipe"],
        [null, "Cargo", "Nome"],
        ["00412", "Ajudante", "Adriana Conceição", "Plantio 1"],
      ],
      ["A1:A2", "B1:C1", "D1:D2"]
    )

    expect(parseEmployeeWorkbook(writeWorkbook({ sheet }))).toEqual([
      { rowNumber: 3, ...adriana },
    ])
  })

  it.each([
    [["Chapa", "Nome", "Cargo"], ["Equipe"]],
    [CICERO_CELLS, HEADER],
  ])("%j lacks %j", (header, columnNames) => {
    expect(getProblem(writeRows([header, ADRIANA_CELLS]))).toEqual({
      code: "missing_columns",
      columnNames,
    })
  })

  it("is refused when two columns have the same title", () => {
    expect(
      getProblem(writeRows([["Empresa", "Nome", "Cadastro", "Nome", "Setor"]]))
    ).toEqual({
      code: "repeated_column",
      sheetName: "Plan1",
      columnName: "Nome",
      columnLetters: ["B", "D"],
    })
  })

  it("is refused without rows below it", () => {
    expect(getProblem(writeRows([HEADER]))).toEqual({ code: "no_rows" })
  })
})

describe("rows", () => {
  it("have the row number that Excel shows, below blank rows", () => {
    const rows = parseRows([
      [],
      [],
      HEADER,
      ADRIANA_CELLS,
      [],
      [" ", ""],
      ["00455", null, "Plantio 1"],
    ])

    expect(rows.map((row) => row.rowNumber)).toEqual([4, 7])
  })

  it.each([
    [HEADER],
    [["Total", 2]],
    [[null, "Total de funcionários", 2]],
    [["Subtotal", "1 pessoa", "Plantio 1"]],
    [["Setor:", "Manutenção"]],
    [["Emitido em 08/01/2027", null, "Página 1 de 2"]],
  ])("exclude the report line %j", (reportLine) => {
    const rows = parseRows([HEADER, ADRIANA_CELLS, reportLine, CICERO_CELLS])

    expect(rows.map((row) => row.rowNumber)).toEqual([2, 4])
  })

  it.each([
    [["00455"]],
    [[null, "Cícero Alves"]],
    [[null, "Cícero Alves", "Total Florestal"]],
  ])("include the incomplete row %j", (cells) => {
    expect(parseRows([HEADER, cells])).toHaveLength(1)
  })

  it("exclude a heading that is merged across the table", () => {
    const sheet = buildSheet(
      [HEADER, ["Fazenda Boa Vista"], ADRIANA_CELLS],
      ["A2:C2"]
    )

    expect(parseEmployeeWorkbook(writeWorkbook({ sheet }))).toMatchObject([
      adriana,
    ])
  })

  it("share a team cell that is merged over them", () => {
    const sheet = buildSheet(
      [HEADER, ADRIANA_CELLS, ["00455", "Cícero Alves"]],
      ["C2:C3"]
    )

    expect(parseEmployeeWorkbook(writeWorkbook({ sheet }))).toMatchObject([
      adriana,
      { teamName: "Plantio 1" },
    ])
  })

  it("count an employee who is merged over two rows once", () => {
    const sheet = buildSheet(
      [HEADER, [...ADRIANA_CELLS, "Filha"], [null, null, null, "Filho"]],
      ["A2:A3", "B2:B3", "C2:C3"]
    )

    expect(parseEmployeeWorkbook(writeWorkbook({ sheet }))).toMatchObject([
      adriana,
    ])
  })
})

describe("sheets", () => {
  const twoTables = {
    Demitidos: buildSheet([HEADER, CICERO_CELLS]),
    Ativos: buildSheet([HEADER, ADRIANA_CELLS]),
  }

  it("without employees are skipped", () => {
    const bytes = writeWorkbook({
      Capa: buildSheet([["Relatório de pessoal"]]),
      Modelo: buildSheet([HEADER]),
      Ativos: twoTables.Ativos,
    })

    expect(parseEmployeeWorkbook(bytes)).toMatchObject([adriana])
  })

  it.each(["xlsx", "xls"] as const)(
    "that are hidden in an .%s are skipped",
    (bookType) => {
      const bytes = writeWorkbook(twoTables, {
        bookType,
        hiddenSheetName: "Demitidos",
      })

      expect(parseEmployeeWorkbook(bytes)).toMatchObject([adriana])
    }
  )

  it("that are hidden in an .ods are skipped", () => {
    const hiddenStyle =
      '<style:style style:name="ta2" style:family="table"><style:table-properties table:display="false"/></style:style>'
    const bytes = editEntry(
      writeWorkbook(twoTables, { bookType: "ods" }),
      "content.xml",
      (xml) =>
        xml
          .replace("<office:automatic-styles>", `$&${hiddenStyle}`)
          .replace(
            '"Demitidos" table:style-name="ta1"',
            '"Demitidos" table:style-name="ta2"'
          )
    )

    expect(parseEmployeeWorkbook(bytes)).toMatchObject([adriana])
  })

  it("are named when several list employees", () => {
    expect(getProblem(writeWorkbook(twoTables))).toEqual({
      code: "several_sheets",
      sheets: [
        { name: "Demitidos", rowCount: 1 },
        { name: "Ativos", rowCount: 1 },
      ],
    })
  })

  it("are selected by sheetName", () => {
    expect(
      parseEmployeeWorkbook(writeWorkbook(twoTables), "Ativos")
    ).toMatchObject([adriana])
  })
})
