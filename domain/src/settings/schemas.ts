import * as z from "zod"

import { timeSchema } from "../api/fields"
import { formatCurrency, formatLiters } from "../format/numbers"
import {
  MAX_BOTTLE_LITERS,
  MAX_ICE_LITERS_PER_PERSON,
  MAX_PRICE_CENTS,
  MIN_BOTTLE_LITERS,
} from "../limits"
import { MEALS, ORDER_TYPES } from "../orders/enums"

/** Counted before repetitions are removed. */
const MAX_LIST_LENGTH = 20

const PRICE_MESSAGE = `O preço deve ficar entre ${formatCurrency(0)} e ${formatCurrency(MAX_PRICE_CENTS)}.`
const ICE_MESSAGE = `O gelo por pessoa deve ficar entre 0 e ${formatLiters(MAX_ICE_LITERS_PER_PERSON)}.`
const BOTTLE_MESSAGE = `O garrafão deve ter entre ${formatLiters(MIN_BOTTLE_LITERS)} e ${formatLiters(MAX_BOTTLE_LITERS)}.`
const PRECISION_MESSAGE = "Informe os litros com até 3 casas decimais."

export const priceCentsSchema = z
  .int(PRICE_MESSAGE)
  .min(0, PRICE_MESSAGE)
  .max(MAX_PRICE_CENTS, PRICE_MESSAGE)

export const mealPricesSchema = z.object({
  coffee: priceCentsSchema,
  lunch: priceCentsSchema,
  dinner: priceCentsSchema,
})
export type MealPrices = z.infer<typeof mealPricesSchema>

export const settingsSchema = z.object({
  /** Null until the administrator first saves the prices. */
  pricesCents: mealPricesSchema.nullable(),
  iceLitersPerPerson: z
    .number(ICE_MESSAGE)
    .min(0, ICE_MESSAGE)
    .max(MAX_ICE_LITERS_PER_PERSON, ICE_MESSAGE)
    .multipleOf(0.001, PRECISION_MESSAGE),
  bottleLiters: z
    .number(BOTTLE_MESSAGE)
    .min(MIN_BOTTLE_LITERS, BOTTLE_MESSAGE)
    .max(MAX_BOTTLE_LITERS, BOTTLE_MESSAGE)
    .multipleOf(0.001, PRECISION_MESSAGE),
  // Both lists are sets: parsing removes repetitions and sorts the values.
  iceOrderTypes: z
    .array(z.enum(ORDER_TYPES))
    .max(MAX_LIST_LENGTH)
    .overwrite((types) => ORDER_TYPES.filter((type) => types.includes(type))),
  mealsByType: z.record(
    z.enum(ORDER_TYPES),
    z
      .array(z.enum(MEALS))
      .max(MAX_LIST_LENGTH)
      .overwrite((meals) => MEALS.filter((meal) => meals.includes(meal)))
      .min(1, "Cada tipo de pedido inclui pelo menos uma refeição.")
  ),
  requestedTimeByType: z.record(z.enum(ORDER_TYPES), timeSchema),
})
export type Settings = z.infer<typeof settingsSchema>
