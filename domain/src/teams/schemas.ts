import * as z from "zod"

import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"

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

export const teamQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  active: booleanFilterSchema,
})
export type TeamQuery = z.infer<typeof teamQuerySchema>
