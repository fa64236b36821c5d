import type { ImportJob, ImportPreview } from "@matula/domain/imports/schemas"
import { screen } from "@testing-library/react-native"
import type { PickedFile } from "platform/FilePicker"
import { pressButton, pressControl } from "testing/actions"
import { createFakeApi, listRequestBodies } from "testing/createFakeApi"
import { buildId, buildPage, ids } from "testing/records"
import { renderApp } from "testing/renderApp"
import { buildSheet, HEADER, writeRows, writeWorkbook } from "testing/workbooks"

const IMPORT_PATH = "/employees/import"

const newRow = {
  rowNumber: 2,
  registration: "00501",
  fullName: "Edivaldo Nunes",
  teamName: "Plantio 1",
}
const changedRow = {
  rowNumber: 3,
  registration: "00412",
  fullName: "Adriana Lima",
  teamName: "Plantio 1",
}
const rejectedRow = {
  rowNumber: 4,
  registration: "00503",
  fullName: "Cícero Alves",
  teamName: "Plantio 9",
}
const rows = [newRow, changedRow, rejectedRow]
const table = [
  HEADER,
  ...rows.map((row) => [row.registration, row.fullName, row.teamName]),
]

const preview: ImportPreview = {
  createdCount: 1,
  updatedCount: 1,
  rejectedCount: 1,
  errors: [
    {
      ...rejectedRow,
      code: "unknown_team",
      message: "A equipe “Plantio 9” não existe.",
    },
  ],
  acceptedRows: [
    { ...newRow, employee: null },
    {
      ...changedRow,
      employee: {
        fullName: "Adriana Souza",
        teamName: "Colheita",
        active: false,
      },
    },
  ],
}

const job: ImportJob = {
  ...preview,
  id: buildId(30),
  companyId: ids.company,
  userName: "Paula Azevedo",
  fileName: "dezembro.xlsx",
  at: "2026-12-01T12:00:00.000Z",
}

async function openImport() {
  const api = createFakeApi()
  api
    .onGet("/fronts")
    .reply(
      200,
      buildPage([
        { id: ids.front, companyId: ids.company, name: "Sede", active: true },
      ])
    )
  api.onGet("/import-jobs").reply(200, buildPage([job]))
  api
    .onPost(IMPORT_PATH)
    .reply(({ data }) => [200, JSON.parse(data).dryRun ? preview : job])
  const app = await renderApp({ role: "admin", api })
  await pressButton("Importar")

  async function pickFile(overrides?: Partial<PickedFile>) {
    app.services.filePicker.pickSpreadsheet.mockResolvedValue({
      name: "funcionarios.xlsx",
      sizeBytes: null,
      readBytes: async () => writeRows(table),
      ...overrides,
    })
    await pressButton("Escolher planilha")
  }
  return { ...app, pickFile }
}

it("previews the file's rows with a dry run", async () => {
  const { api, pickFile } = await openImport()

  await pickFile()

  expect(await screen.findByText("Novo · Plantio 1 · 00501")).toBeOnTheScreen()
  expect(listRequestBodies(api, IMPORT_PATH)).toEqual([
    {
      companyId: ids.company,
      fileName: "funcionarios.xlsx",
      rows,
      dryRun: true,
    },
  ])
})

it("shows what changes for an existing, inactive employee", async () => {
  const { pickFile } = await openImport()

  await pickFile()

  expect(
    await screen.findByText("Antes: Adriana Souza De Colheita para Plantio 1")
  ).toBeOnTheScreen()
  expect(screen.getByText("Continua desativado")).toBeOnTheScreen()
})

it("filters the preview to the rejected rows", async () => {
  const { pickFile } = await openImport()
  await pickFile()

  await pressControl("radio", "Com erro · 1")

  expect(screen.getByText(/^Linha \d/)).toHaveTextContent("Linha 4")
})

it("shows the result when a retry follows a lost response", async () => {
  const { api, pickFile } = await openImport()
  await pickFile()
  await screen.findByText("Novo · Plantio 1 · 00501")
  api.onPost(IMPORT_PATH).networkError()
  await pressButton("Importar 2 funcionários")
  expect(screen.getByRole("alert")).toHaveTextContent(
    /^Não foi possível confirmar a importação/
  )
  api.onPost(IMPORT_PATH).reply(200, job)

  await pressButton("Importar 2 funcionários")

  expect(await screen.findByLabelText("Rejeitado: 1")).toBeOnTheScreen()
})

it("creates a missing team and repeats the dry run", async () => {
  const { api, pickFile } = await openImport()
  api.onPost("/teams/batch").reply(200, { createdCount: 1 })
  await pickFile()

  await pressButton("Criar a equipe que falta")
  await pressControl("checkbox", /Plantio 9/)
  await pressButton("Criar 1 equipe")

  expect(listRequestBodies(api, "/teams/batch")).toEqual([
    { companyId: ids.company, frontId: ids.front, names: ["Plantio 9"] },
  ])
  expect(listRequestBodies(api, IMPORT_PATH)).toMatchObject([
    { dryRun: true },
    { dryRun: true },
  ])
})

it("asks which sheet to import when several list employees", async () => {
  const { pickFile } = await openImport()
  const bytes = writeWorkbook({
    Demitidos: buildSheet(table.slice(0, 2)),
    Ativos: buildSheet(table),
  })
  await pickFile({ readBytes: async () => bytes })

  await pressButton(/Ativos/)

  expect(await screen.findByText("Aba Ativos · 3 linhas")).toBeOnTheScreen()
})

it("does not offer a sheet that is over the row limit", async () => {
  const { pickFile } = await openImport()
  const bytes = writeWorkbook({
    Demitidos: buildSheet([HEADER, ...Array(5001).fill([1])]),
    Ativos: buildSheet(table),
  })

  await pickFile({ readBytes: async () => bytes })

  expect(
    await screen.findByText("5.001 linhas · Passa do limite de 5.000")
  ).toBeOnTheScreen()
  expect(screen.queryByRole("button", { name: /Demitidos/ })).toBeNull()
})

it.each([
  [
    /^Falta a coluna Equipe\./,
    { readBytes: async () => writeRows([["Chapa", "Nome"]]) },
  ],
  [
    /^Na aba Plan1, a célula A2 tem um número decimal/,
    { readBytes: async () => writeRows([HEADER, [1.5, "Ana", "A"]]) },
  ],
  [/^O arquivo passa do limite de 10 MB\./, { sizeBytes: 11_000_000 }],
  [
    /^O arquivo não pôde ser aberto\./,
    { readBytes: () => Promise.reject(new Error("ENOENT")) },
  ],
])(
  "names the cause of an unreadable file: %s",
  async (expectedMessage, file) => {
    const { pickFile } = await openImport()

    await pickFile(file)

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  }
)

it("keeps the preview when the picker is closed", async () => {
  const { services, pickFile } = await openImport()
  await pickFile()
  services.filePicker.pickSpreadsheet.mockResolvedValue(null)

  await pressButton("Trocar de planilha")

  expect(screen.getByText("Novo · Plantio 1 · 00501")).toBeOnTheScreen()
})

it("shares the template workbook", async () => {
  const { services } = await openImport()

  await pressButton(/Baixar planilha modelo/)

  expect(services.sharing.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: "modelo-funcionarios.xlsx" })
  )
})

it("opens a past import with its rejected rows", async () => {
  const { api } = await openImport()
  api.onGet(`/import-jobs/${job.id}`).reply(200, job)

  await pressButton(/dezembro\.xlsx/)

  expect(
    await screen.findByText("A equipe “Plantio 9” não existe.")
  ).toBeOnTheScreen()
})
