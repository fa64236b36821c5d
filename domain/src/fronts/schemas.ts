import * as z from "zod"

import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"

export const FRONT_KINDS = ["external", "internal"] as const
export type FrontKind = (typeof FRONT_KINDS)[number]

export const frontSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  kind: z.enum(FRONT_KINDS),
  active: z.boolean(),
})
export type Front = z.infer<typeof frontSchema>

export const frontQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  active: booleanFilterSchema,
})
export type FrontQuery = z.infer<typeof frontQuerySchema>
