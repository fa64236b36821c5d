import { formatAmount } from "@matula/domain/format/numbers"
import { priceTextSchema } from "@matula/domain/settings/formSchemas"
import { parsePhone } from "@matula/domain/suppliers/parsePhone"
import {
  phoneSchema,
  type Supplier,
  supplierFieldsSchema,
} from "@matula/domain/suppliers/schemas"
import * as z from "zod"

const ownPriceSchema = z
  .string()
  .transform((text) => text.trim() || undefined)
  .pipe(priceTextSchema.optional())

/** Turns the typed text into the API's supplier fields. */
export const supplierFormSchema = supplierFieldsSchema.extend({
  frontIds: z
    .custom<string[] | null>()
    .pipe(supplierFieldsSchema.shape.frontIds),
  phone: phoneSchema.transform((phone) => phone && parsePhone(phone)),
  pricesCents: z.object({
    coffee: ownPriceSchema,
    lunch: ownPriceSchema,
    dinner: ownPriceSchema,
  }),
})

function toPriceText(cents: number | undefined): string {
  return cents === undefined ? "" : formatAmount(cents)
}

export function toFormValues(
  supplier: Partial<Supplier>
): z.input<typeof supplierFormSchema> {
  return {
    name: supplier.name ?? "",
    phone: supplier.phone ?? "",
    frontIds: supplier.frontIds ?? null,
    pricesCents: {
      coffee: toPriceText(supplier.pricesCents?.coffee),
      lunch: toPriceText(supplier.pricesCents?.lunch),
      dinner: toPriceText(supplier.pricesCents?.dinner),
    },
  }
}
