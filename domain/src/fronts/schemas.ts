import * as z from "zod"

import { idSchema, nameSchema, newRecordSchema } from "../api/fields"
import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"

const MAX_CHOSEN_FRONTS = 500

const FRONT_KINDS = ["external", "internal"] as const
export type FrontKind = (typeof FRONT_KINDS)[number]

export const frontSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  kind: z.enum(FRONT_KINDS),
  active: z.boolean(),
})
export type Front = z.infer<typeof frontSchema>

export const frontFieldsSchema = z.object({
  name: nameSchema,
  kind: z.enum(FRONT_KINDS, "Informe se a frente é externa ou interna."),
})
export type FrontFields = z.infer<typeof frontFieldsSchema>

export const newFrontSchema = newRecordSchema.extend(frontFieldsSchema.shape)
export type NewFront = z.infer<typeof newFrontSchema>

export const frontUpdateSchema = frontFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
export type FrontUpdate = z.infer<typeof frontUpdateSchema>

/**
 * The fronts of a membership or a supplier; an empty list means all of them. A
 * form holds null while no choice is made, which this schema refuses.
 */
export const frontIdsSchema = z
  .array(idSchema, "Escolha pelo menos uma frente, ou “Todas as frentes”.")
  .max(
    MAX_CHOSEN_FRONTS,
    `Escolha até ${MAX_CHOSEN_FRONTS} frentes, ou “Todas as frentes”.`
  )
  .overwrite((frontIds) => [...new Set(frontIds)])

export const frontQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  active: booleanFilterSchema,
})
export type FrontQuery = z.infer<typeof frontQuerySchema>
