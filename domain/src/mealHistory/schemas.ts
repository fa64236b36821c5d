import * as z from "zod"

import { orderSummarySchema } from "../orders/schemas"

/** One person's share of an order: each quantity is 0 or 1. */
const mealHistoryEntrySchema = orderSummarySchema
  .pick({
    orderNumber: true,
    serviceDate: true,
    status: true,
    teamId: true,
    teamName: true,
    coffeeQty: true,
    lunchQty: true,
    dinnerQty: true,
    totalCents: true,
  })
  .extend({
    orderId: z.string(),
    /** The person belonged to a team other than the ordering one. */
    isGuest: z.boolean(),
  })
export type MealHistoryEntry = z.infer<typeof mealHistoryEntrySchema>

/** Cancelled orders count only in `cancelledOrderCount`. */
const mealTotalsSchema = z.object({
  orderCount: z.number(),
  cancelledOrderCount: z.number(),
  coffeeQty: z.number(),
  lunchQty: z.number(),
  dinnerQty: z.number(),
  totalCents: z.number(),
  notPickedUpCents: z.number(),
  byTeam: z.array(
    z.object({
      teamId: z.string(),
      teamName: z.string(),
      orderCount: z.number(),
      totalCents: z.number(),
    })
  ),
})
export type MealTotals = z.infer<typeof mealTotalsSchema>

export const mealHistorySchema = z.object({
  employee: z.object({
    fullName: z.string(),
    registration: z.string(),
    /** Both are null for a caller who may not read the employee's record. */
    teamName: z.string().nullable(),
    active: z.boolean().nullable(),
  }),
  /** The date of the person's latest order in scope, in any period. */
  lastServiceDate: z.string().nullable(),
  totals: mealTotalsSchema,
  /** Latest first. */
  entries: z.array(mealHistoryEntrySchema),
})
export type MealHistory = z.infer<typeof mealHistorySchema>
