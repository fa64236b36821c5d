import * as z from "zod"

import { nameSchema, newRecordSchema } from "../api/fields"
import {
  booleanFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"
import { frontIdsSchema } from "../fronts/schemas"
import { mealPricesSchema } from "../settings/schemas"
import { normalizeText } from "../text/normalizeText"
import { parsePhone } from "./parsePhone"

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

/** A blank phone becomes null. */
export const phoneSchema = z
  .string()
  .overwrite(normalizeText)
  .refine(
    (text) => text === "" || parsePhone(text) !== null,
    "Informe o telefone com DDD, como (63) 99999-0101."
  )
  .transform((text) => text || null)

export const supplierFieldsSchema = z.object({
  name: nameSchema,
  frontIds: frontIdsSchema,
  phone: phoneSchema.nullish(),
  /** A meal without a price here uses the company's. */
  pricesCents: mealPricesSchema.partial().nullish(),
})
export type SupplierFields = z.infer<typeof supplierFieldsSchema>

export const newSupplierSchema = newRecordSchema.extend(
  supplierFieldsSchema.shape
)
export type NewSupplier = z.infer<typeof newSupplierSchema>

export const supplierUpdateSchema = supplierFieldsSchema
  .extend({ active: z.boolean() })
  .partial()
export type SupplierUpdate = z.infer<typeof supplierUpdateSchema>

export const supplierQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  active: booleanFilterSchema,
})
export type SupplierQuery = z.infer<typeof supplierQuerySchema>
