import * as z from "zod"

import { idSchema, nameSchema, newRecordSchema } from "../api/fields"
import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"
import { formatNumber } from "../format/numbers"
import { MAX_IMPORT_ROWS } from "../limits"

export const teamSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  frontId: z.string(),
  frontName: z.string(),
  name: z.string(),
  supervisorUserId: z.string().nullable(),
  supervisorName: z.string().nullable(),
  activeEmployeeCount: z.number(),
  active: z.boolean(),
})
export type Team = z.infer<typeof teamSchema>

export const teamFieldsSchema = z.object({
  name: nameSchema,
  frontId: z.string().min(1, "Escolha a frente.").pipe(idSchema),
  supervisorUserId: idSchema.nullish(),
})
export type TeamFields = z.infer<typeof teamFieldsSchema>

export const newTeamSchema = newRecordSchema.extend(teamFieldsSchema.shape)
export type NewTeam = z.infer<typeof newTeamSchema>

/** The teams that a spreadsheet lacks: at most one for each of its rows. */
export const teamBatchSchema = newTeamSchema
  .pick({ companyId: true, frontId: true })
  .extend({
    names: z
      .array(nameSchema)
      .min(1, "Marque pelo menos uma equipe.")
      .max(
        MAX_IMPORT_ROWS,
        `Crie até ${formatNumber(MAX_IMPORT_ROWS)} equipes de cada vez.`
      ),
  })
export type TeamBatch = z.infer<typeof teamBatchSchema>

export const teamBatchResultSchema = z.object({
  /** Excludes the names that the company already had. */
  createdCount: z.number(),
})
export type TeamBatchResult = z.infer<typeof teamBatchResultSchema>

export const teamUpdateSchema = teamFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
export type TeamUpdate = z.infer<typeof teamUpdateSchema>

export const teamQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  active: booleanFilterSchema,
})
export type TeamQuery = z.infer<typeof teamQuerySchema>
