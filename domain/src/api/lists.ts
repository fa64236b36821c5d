import * as z from "zod"

import { DEFAULT_PAGE_SIZE, MAX_NAME_LENGTH, MAX_PAGE_SIZE } from "../limits"
import { normalizeText } from "../text/normalizeText"
import { idSchema } from "./fields"

const INVALID_LIMIT_MESSAGE = `Uma página tem de 1 a ${MAX_PAGE_SIZE} itens.`

export type Page<Item> = { items: Item[]; nextCursor: string | null }

/** The filters of a list query, as a client passes them. */
export type ListFilters<Query> = Partial<Omit<Query, "cursor" | "limit">>

export function createPageSchema<Item>(
  itemSchema: z.ZodType<Item, Item>
): z.ZodType<Page<Item>, Page<Item>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  })
}

export const pageQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce
    .number(INVALID_LIMIT_MESSAGE)
    .int(INVALID_LIMIT_MESSAGE)
    .min(1, INVALID_LIMIT_MESSAGE)
    .max(MAX_PAGE_SIZE, INVALID_LIMIT_MESSAGE)
    .default(DEFAULT_PAGE_SIZE),
})

function toFilterValues(parameter: unknown): unknown[] | undefined {
  const values = [parameter].flat().filter(Boolean)
  return values.length > 0 ? values : undefined
}

/** A query parameter that may repeat. An empty one counts as omitted. */
export function createFilterSchema<Value>(
  valueSchema: z.ZodType<Value>
): z.ZodOptional<z.ZodType<Value[] | undefined>> {
  return z
    .preprocess(toFilterValues, z.array(valueSchema).optional())
    .optional()
}

export const idFilterSchema = createFilterSchema(idSchema)

/** A filter with both values matches every row, as an omitted one does. */
export const booleanFilterSchema = createFilterSchema(z.stringbool())
  .transform((values) => (new Set(values).size === 1 ? values?.[0] : undefined))
  .optional()

export const searchTextSchema = z
  .string()
  .overwrite(normalizeText)
  .max(MAX_NAME_LENGTH, `A busca pode ter até ${MAX_NAME_LENGTH} caracteres.`)
  .optional()
