import * as z from "zod"

import { idSchema } from "../api/fields"
import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
  searchTextSchema,
} from "../api/lists"

export const employeeSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  fullName: z.string(),
  registration: z.string(),
  active: z.boolean(),
})
export type Employee = z.infer<typeof employeeSchema>

export const employeeQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  teamId: idFilterSchema,
  excludedTeamId: idSchema.optional(),
  active: booleanFilterSchema,
  searchText: searchTextSchema,
})
export type EmployeeQuery = z.infer<typeof employeeQuerySchema>
