import type { ImportRow } from "@matula/domain/imports/schemas"

import type { TestCompany } from "../../testing/fixtures"

/** New employees of Plantio 1, from row 2 on. */
export function buildRows(rowCount: number, overrides?: Partial<ImportRow>) {
  return Array.from({ length: rowCount }, (_, index) => ({
    rowNumber: index + 2,
    registration: String(10_000 + index),
    fullName: `Pessoa ${index + 1}`,
    teamName: "Plantio 1",
    ...overrides,
  }))
}

export function postImport(
  company: TestCompany,
  rows: ImportRow[],
  overrides?: object
) {
  return company.admin.post("/employees/import", {
    companyId: company.id,
    fileName: "funcionarios.xlsx",
    rows,
    ...overrides,
  })
}
