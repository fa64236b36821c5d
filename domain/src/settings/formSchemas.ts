import * as z from "zod"

import { timeSchema } from "../api/fields"
import { parseCurrency, parseLiters, parseTime } from "../format/parseInput"
import { MEALS, ORDER_TYPES } from "../orders/enums"
import { priceCentsSchema, settingsSchema } from "./schemas"

/** Turns a typed price into cents. */
export const priceTextSchema = z
  .string()
  .transform(parseCurrency)
  .pipe(z.number("Informe o preço em reais, como 22,50."))
  .pipe(priceCentsSchema)

const litersTextSchema = z
  .string()
  .transform(parseLiters)
  .pipe(z.number("Informe os litros, como 1,5."))

const timeTextSchema = z.string().transform(parseTime).pipe(timeSchema)

// Each form turns typed text into a part of the settings.

export const pricesFormSchema = z.object({
  pricesCents: z.record(z.enum(MEALS), priceTextSchema),
})

export const iceFormSchema = z.object({
  iceLitersPerPerson: litersTextSchema.pipe(
    settingsSchema.shape.iceLitersPerPerson
  ),
  bottleLiters: litersTextSchema.pipe(settingsSchema.shape.bottleLiters),
  iceOrderTypes: settingsSchema.shape.iceOrderTypes,
})

export const orderTypeFormSchema = z.object({
  mealsByType: settingsSchema.shape.mealsByType,
  iceOrderTypes: settingsSchema.shape.iceOrderTypes,
  requestedTimeByType: z.record(z.enum(ORDER_TYPES), timeTextSchema),
})
