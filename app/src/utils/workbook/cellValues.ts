import { normalizeText } from "@matula/domain/text/normalizeText"
import { SSF, utils } from "xlsx"

import type { Cell } from "./readVisibleSheets"
import { type CellLocation, WorkbookError } from "./WorkbookError"

/** What exports write for a missing value: "#N/D", "#REF!", "NULL", "-". */
const PLACEHOLDER_PATTERN = /^(#?n\/[ad]|#\S+[!?]|null|nan|[-–—]+)$/i
/** The result of a number format such as `0000-0` or `"M"0000`. */
const MASKED_NUMBER_PATTERN = /^[\d.]*[a-z/-][a-z\d./-]*$/i
const EXPONENT_PATTERN = /^\d([.,]\d+)?e\+\d+$/i
/** Excel keeps 15 digits, and replaces the others with zeros. */
const MAX_EXACT_NUMBER = 999_999_999_999_999

/** Returns "" for a number, an error value or a placeholder. */
export function readText(cell: Cell | undefined): string {
  const text = cell?.t === "s" ? normalizeText(String(cell.v)) : ""
  return PLACEHOLDER_PATTERN.test(text) ? "" : text
}

/** Keeps the zeros and the mask that the cell displays, and no other formatting. */
function formatIdentifier(cell: Cell): string {
  const displayedText = utils.format_cell(cell)
  const displayedDigits = displayedText.replace(/\D/g, "")
  if (Number(displayedDigits) === cell.v) {
    return MASKED_NUMBER_PATTERN.test(displayedText)
      ? displayedText
      : displayedDigits
  }
  const minLength = String(cell.z).match(/^0+/)?.[0].length ?? 0
  return String(cell.v).padStart(minLength, "0")
}

/** Reads a registration or a team name, either of which may be a number. */
export function readIdentifier(cell: Cell | undefined): string {
  // Some exports write out the apostrophe that marks a number as text in Excel.
  return cell?.t === "n"
    ? formatIdentifier(cell)
    : readText(cell).replace(/^'(?=\d)/, "")
}

/** Also reads "４１２" as "412", and "1 234" as "1234". */
export function readRegistration(cell: Cell | undefined): string {
  const registration = readIdentifier(cell)
  const digits = registration.normalize("NFKC").replaceAll(" ", "")
  return /^\d+$/.test(digits) ? digits : registration
}

/** Refuses an identifier that the spreadsheet program has converted with loss. */
export function requireIntactIdentifier(
  cell: Cell | undefined,
  location: CellLocation
): void {
  if (cell?.t === "n" && SSF.is_date(cell.z ?? "")) {
    throw new WorkbookError({ code: "date_cell", ...location })
  }
  const isInexact =
    cell?.t === "n"
      ? !Number.isInteger(cell.v) || Number(cell.v) > MAX_EXACT_NUMBER
      : EXPONENT_PATTERN.test(readText(cell))
  if (isInexact) {
    throw new WorkbookError({ code: "inexact_number", ...location })
  }
}
