import { screen } from "@testing-library/react-native"
import { pressButton, pressControl } from "testing/actions"
import { getLastParams } from "testing/createFakeApi"

import { openReports } from "./support"

const EXPORT_PATH = "/reports/export"
const bytes = new ArrayBuffer(8)
const headers = {
  "content-type": "text/csv; charset=utf-8",
  "content-disposition": 'attachment; filename="custo-por-dia.csv"',
}

async function openExportSheet() {
  const app = await openReports()
  await pressButton("Exportar")
  return app
}

it("hands the file to the share sheet", async () => {
  const { api, services } = await openExportSheet()
  api.onGet(EXPORT_PATH).reply(200, bytes, headers)

  await pressButton("Exportar CSV")

  expect(services.sharing.shareFile).toHaveBeenCalledWith({
    fileName: "custo-por-dia.csv",
    mimeType: "text/csv",
    bytes,
  })
})

it("requests the chosen grouping and format with the screen's filters", async () => {
  const { api } = await openExportSheet()
  await pressControl("radio", "Documento PDF")
  await pressControl("radio", /Por funcionário/)

  await pressButton("Exportar PDF")

  expect(getLastParams(api, EXPORT_PATH)).toEqual({
    ...getLastParams(api, "/reports"),
    groupBy: "employee",
    format: "pdf",
  })
})

it("shows progress until the file arrives", async () => {
  const { api } = await openExportSheet()
  api.onGet(EXPORT_PATH).reply(() => new Promise(() => {}))

  await pressButton("Exportar CSV")

  expect(screen.getByText("Preparando o arquivo…")).toBeOnTheScreen()
})

it("clears the error of a failed PDF once CSV is chosen", async () => {
  const { api } = await openExportSheet()
  api.onGet(EXPORT_PATH).networkError()
  await pressControl("radio", "Documento PDF")
  await pressButton("Exportar PDF")
  await screen.findByRole("alert")

  await pressControl("radio", "Planilha CSV")

  expect(screen.queryByRole("alert")).not.toBeOnTheScreen()
})

it("retries after a failure", async () => {
  const { api, services } = await openExportSheet()
  api.onGet(EXPORT_PATH).networkErrorOnce()
  api.onGet(EXPORT_PATH).reply(200, bytes, headers)
  await pressButton("Exportar CSV")
  await screen.findByRole("alert")

  await pressButton("Exportar CSV")

  expect(services.sharing.shareFile).toHaveBeenCalledTimes(1)
})
