import { defineError } from "../errors/defineError"
import { formatNumber } from "../format/numbers"

export const reportErrors = {
  too_many_pdf_rows: defineError<{ maxRowCount: number }>(
    422,
    ({ maxRowCount }) =>
      `Um PDF pode ter até ${formatNumber(maxRowCount)} linhas. Reduza o período ou exporte em CSV, que não tem limite.`
  ),
}
