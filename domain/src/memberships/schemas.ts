import * as z from "zod"

import { ROLES } from "../access/roles"
import {
  createFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"

export const membershipSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  userId: z.string(),
  email: z.string(),
  name: z.string(),
  role: z.enum(ROLES),
  frontIds: z.array(z.string()),
  supplierId: z.string().nullable(),
})
export type Membership = z.infer<typeof membershipSchema>

export const membershipQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  role: createFilterSchema(z.enum(ROLES)),
})
export type MembershipQuery = z.infer<typeof membershipQuerySchema>
