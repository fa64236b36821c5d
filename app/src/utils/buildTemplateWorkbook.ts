import { MAX_IMPORT_ROWS } from "@matula/domain/limits"
import type { Team } from "@matula/domain/teams/schemas"
import { t } from "i18next"
import type { SharedFile } from "platform/Sharing"
import { type CellObject, utils, type WorkSheet, writeXLSX } from "xlsx"

import { columnNames, FIELDS } from "./workbook/columnNames"

const XLSX_MIME_TYPE =
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

/** `columnWidths` are in characters. */
function buildSheet(
  rows: (string | CellObject)[][],
  columnWidths: number[]
): WorkSheet {
  return {
    ...utils.aoa_to_sheet(rows),
    "!cols": columnWidths.map((width) => ({ wch: width })),
  }
}

function buildEmployeeSheet(): WorkSheet {
  const header = FIELDS.map((field) => columnNames[field][0])
  // An empty cell in the Text format keeps the zeros of a typed "00412".
  const emptyRows = Array.from(
    { length: MAX_IMPORT_ROWS },
    (): CellObject[] => [{ t: "z", z: "@" }]
  )
  return buildSheet([header, ...emptyRows], [16, 44, 32])
}

function buildTeamSheet(teams: Team[]): WorkSheet {
  const header = [t("imports.template.teamHeader"), t("common.front")]
  return buildSheet(
    [header, ...teams.map((team) => [team.name, team.frontName])],
    [32, 32]
  )
}

/**
 * An empty employee table, and a second sheet with the names of `teams`.
 *
 * This module loads the xlsx library: the app imports it dynamically.
 */
export function buildTemplateWorkbook(teams: Team[]): SharedFile {
  const workbook = utils.book_new()
  utils.book_append_sheet(
    workbook,
    buildEmployeeSheet(),
    t("imports.template.employeeSheet")
  )
  utils.book_append_sheet(
    workbook,
    buildTeamSheet(teams),
    t("imports.template.teamSheet")
  )
  return {
    fileName: t("imports.template.fileName"),
    mimeType: XLSX_MIME_TYPE,
    bytes: writeXLSX(workbook, {
      type: "array",
      bookSST: true,
      compression: true,
    }),
  }
}
