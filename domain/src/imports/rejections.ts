import { formatList } from "../format/formatList"
import { formatNumber } from "../format/numbers"
import { MAX_NAME_LENGTH, MAX_REGISTRATION_LENGTH } from "../limits"
import { normalizeText } from "../text/normalizeText"
import type { ImportRow, RejectedRow } from "./schemas"

type Rejection = Pick<RejectedRow, "code" | "message">

const MAX_LISTED_ROW_NUMBERS = 4

/** A cell can hold 32,767 characters. `normalizeText` drops a split surrogate pair. */
function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength
    ? `${normalizeText(text.slice(0, maxLength))}…`
    : text
}

export function buildRejectedRow(
  row: ImportRow,
  rejection: Rejection
): RejectedRow {
  return {
    rowNumber: row.rowNumber,
    registration: truncateText(row.registration, MAX_REGISTRATION_LENGTH),
    fullName: truncateText(row.fullName, MAX_NAME_LENGTH),
    teamName: truncateText(row.teamName, MAX_NAME_LENGTH),
    ...rejection,
  }
}

export function checkFields({
  registration,
  fullName,
}: ImportRow): Rejection | null {
  if (registration === "") {
    return { code: "blank_registration", message: "Falta a matrícula." }
  }
  if (registration.length > MAX_REGISTRATION_LENGTH) {
    return {
      code: "registration_too_long",
      message: `A matrícula tem mais de ${MAX_REGISTRATION_LENGTH} caracteres.`,
    }
  }
  if (fullName === "") {
    return { code: "blank_name", message: "Falta o nome." }
  }
  if (fullName.length > MAX_NAME_LENGTH) {
    return {
      code: "name_too_long",
      message: `O nome tem mais de ${MAX_NAME_LENGTH} caracteres.`,
    }
  }
  return null
}

/** `rowNumbers` are all the rows of this registration, `row` included. */
export function checkRepetition(
  row: ImportRow,
  rowNumbers: number[]
): Rejection | null {
  if (rowNumbers.length < 2) {
    return null
  }
  const listedRows = rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).map(String)
  const unlistedCount = rowNumbers.length - listedRows.length
  if (unlistedCount > 0) {
    listedRows.push(`em mais ${formatNumber(unlistedCount)}`)
  }
  return {
    code: "repeated_registration",
    message: `A matrícula ${row.registration} se repete nas linhas ${formatList(listedRows)}.`,
  }
}

/** `employee` has the registration key of `row`. */
export function checkSpelling(
  row: ImportRow,
  employee: { registration: string; fullName: string } | null
): Rejection | null {
  if (!employee || employee.registration === row.registration) {
    return null
  }
  return {
    code: "similar_registration",
    message: `A matrícula ${row.registration} já está cadastrada como ${employee.registration}, de ${employee.fullName}. Se for a mesma pessoa, use ${employee.registration}.`,
  }
}

/** `team` is the inactive team that `row` names, if there is one. */
export function describeUnavailableTeam(
  row: ImportRow,
  team: { name: string } | undefined
): Rejection {
  if (team) {
    return {
      code: "inactive_team",
      message: `A equipe “${team.name}” está desativada.`,
    }
  }
  if (row.teamName === "") {
    return { code: "blank_team", message: "Falta a equipe." }
  }
  return {
    code: "unknown_team",
    message: `A equipe “${truncateText(row.teamName, MAX_NAME_LENGTH)}” não existe.`,
  }
}
