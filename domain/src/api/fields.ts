import * as z from "zod"

import {
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_REGISTRATION_LENGTH,
} from "../limits"
import { normalizeMultilineText, normalizeText } from "../text/normalizeText"

const MAX_EMAIL_LENGTH = 254
const INVALID_EMAIL_MESSAGE = "Informe um e-mail válido."
const INVALID_DATE_MESSAGE = "Informe uma data válida."

/** Lower case, so that ids compare as strings with those from PostgreSQL. */
export const idSchema = z.guid().toLowerCase()

export const dateSchema = z.iso
  .date(INVALID_DATE_MESSAGE)
  .regex(/^(19|2\d)/, INVALID_DATE_MESSAGE)

/** ISO 8601 has a year 0000, which PostgreSQL rejects. */
export const instantSchema = z.iso.datetime({ precision: 3 }).regex(/^[1-9]/)

export const timeSchema = z.iso.time({
  precision: -1,
  error: "Informe um horário entre 00:00 e 23:59.",
})

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .overwrite(normalizeText)
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.email, INVALID_EMAIL_MESSAGE)

export const nameSchema = z
  .string("Informe o nome.")
  .overwrite(normalizeText)
  .min(1, "Informe o nome.")
  .max(MAX_NAME_LENGTH, `O nome pode ter até ${MAX_NAME_LENGTH} caracteres.`)

/** Text that a payroll system or a spreadsheet may hold as a whole number. */
export const textOrIntegerSchema = z
  .union([z.string(), z.int()])
  .transform(String)

export const registrationSchema = z
  .string("Informe a matrícula.")
  .overwrite(normalizeText)
  .min(1, "Informe a matrícula.")
  .max(
    MAX_REGISTRATION_LENGTH,
    `A matrícula pode ter até ${MAX_REGISTRATION_LENGTH} caracteres.`
  )

/** A note, comment or reason. Omitted and blank values become null. */
export const noteSchema = z
  .string()
  .overwrite(normalizeMultilineText)
  .max(MAX_NOTE_LENGTH, `O texto pode ter até ${MAX_NOTE_LENGTH} caracteres.`)
  .nullish()
  .transform((text) => text || null)
