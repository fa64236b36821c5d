import * as z from "zod"

import { idSchema, textOrIntegerSchema } from "../api/fields"
import { idFilterSchema, pageQuerySchema } from "../api/lists"
import { formatNumber } from "../format/numbers"
import { MAX_IMPORT_ROWS } from "../limits"
import { normalizeText } from "../text/normalizeText"

const MAX_FILE_NAME_LENGTH = 255

const importRowSchema = z.object({
  /** The row number that the spreadsheet program shows. */
  rowNumber: z.int().positive(),
  registration: z.string(),
  fullName: z.string(),
  teamName: z.string(),
})
export type ImportRow = z.infer<typeof importRowSchema>

/** Blank and overlong cells are valid here: they reject only their own row. */
const cellSchema = textOrIntegerSchema.nullish().transform((text) => text ?? "")

const requestRowSchema = importRowSchema.extend({
  registration: cellSchema,
  fullName: cellSchema,
  teamName: cellSchema,
})

/** One row past the limit is enough to refuse, so the rest are not validated. */
function dropExcessRows(rows: unknown): unknown {
  return Array.isArray(rows) ? rows.slice(0, MAX_IMPORT_ROWS + 1) : rows
}

export const importRequestSchema = z.object({
  companyId: idSchema,
  fileName: z
    .string()
    .overwrite(normalizeText)
    .min(1, "Informe o nome do arquivo.")
    .max(
      MAX_FILE_NAME_LENGTH,
      `O nome do arquivo pode ter até ${MAX_FILE_NAME_LENGTH} caracteres.`
    ),
  rows: z.preprocess(
    dropExcessRows,
    z
      .array(requestRowSchema)
      .min(1, "A planilha não tem nenhum funcionário.")
      .max(
        MAX_IMPORT_ROWS,
        `A planilha pode ter até ${formatNumber(MAX_IMPORT_ROWS)} linhas.`
      )
  ),
  dryRun: z.boolean().nullish(),
})
export type ImportRequest = z.infer<typeof importRequestSchema>

const rejectedRowSchema = importRowSchema.extend({
  code: z.enum([
    "blank_registration",
    "registration_too_long",
    "repeated_registration",
    "similar_registration",
    "blank_name",
    "name_too_long",
    "blank_team",
    "unknown_team",
    "inactive_team",
  ]),
  message: z.string(),
})
export type RejectedRow = z.infer<typeof rejectedRowSchema>

const acceptedRowSchema = importRowSchema.extend({
  /** The employee that the row updates, before the import. Null for a new one. */
  employee: z
    .object({ fullName: z.string(), teamName: z.string(), active: z.boolean() })
    .nullable(),
})
export type AcceptedRow = z.infer<typeof acceptedRowSchema>

const importCountsSchema = z.object({
  createdCount: z.number(),
  /** Every accepted row of an existing registration, changed or not. */
  updatedCount: z.number(),
  rejectedCount: z.number(),
})
export type ImportCounts = z.infer<typeof importCountsSchema>

const importPreviewSchema = importCountsSchema.extend({
  errors: z.array(rejectedRowSchema),
  acceptedRows: z.array(acceptedRowSchema),
})
export type ImportPreview = z.infer<typeof importPreviewSchema>

export const importJobSummarySchema = importCountsSchema.extend({
  id: z.string(),
  companyId: z.string(),
  userName: z.string(),
  fileName: z.string(),
  at: z.string(),
})
export type ImportJobSummary = z.infer<typeof importJobSummarySchema>

export const importJobSchema = importJobSummarySchema.extend({
  errors: z.array(rejectedRowSchema),
})
export type ImportJob = z.infer<typeof importJobSchema>

/** A dry run answers with the preview, and an import with its job. */
export const importResultSchema = z.union([
  importPreviewSchema,
  importJobSchema,
])

export const importJobQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
})
export type ImportJobQuery = z.infer<typeof importJobQuerySchema>
