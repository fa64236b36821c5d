import { formatList } from "@matula/domain/format/formatList"
import { t } from "i18next"
import { WorkbookError } from "utils/workbook/WorkbookError"

import { importLimits } from "./importLimits"

/** The pt-BR cause of a failure to read a spreadsheet, and its remedy. */
export function describeReadError(error: unknown): string {
  if (!(error instanceof WorkbookError)) {
    return t("imports.problems.read_failed")
  }
  const { problem } = error
  switch (problem.code) {
    case "missing_columns":
      return t("imports.problems.missing_columns", {
        count: problem.columnNames.length,
        columnNames: formatList(problem.columnNames),
      })
    case "repeated_column":
      return t("imports.problems.repeated_column", {
        ...problem,
        columnLetters: formatList(problem.columnLetters),
      })
    case "date_cell":
    case "inexact_number":
      return t(`imports.problems.${problem.code}`, { ...problem })
    default:
      return t(`imports.problems.${problem.code}`, importLimits)
  }
}
