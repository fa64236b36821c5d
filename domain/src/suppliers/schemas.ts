import * as z from "zod"

import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"
import { mealPricesSchema } from "../settings/schemas"

export const supplierSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  frontIds: z.array(z.string()),
  phone: z.string().nullable(),
  pricesCents: mealPricesSchema.partial().nullable(),
  active: z.boolean(),
})
export type Supplier = z.infer<typeof supplierSchema>

export const supplierQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  active: booleanFilterSchema,
})
export type SupplierQuery = z.infer<typeof supplierQuerySchema>
