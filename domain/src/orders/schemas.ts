import * as z from "zod"

import { ROLES } from "../access/roles"
import {
  dateSchema,
  hasUniqueValues,
  idSchema,
  noteSchema,
  timeSchema,
} from "../api/fields"
import {
  booleanFilterSchema,
  createFilterSchema,
  idFilterSchema,
  pageQuerySchema,
  searchTextSchema,
} from "../api/lists"
import { formatNumber } from "../format/numbers"
import { MAX_PEOPLE_PER_ORDER } from "../limits"
import { mealPricesSchema } from "../settings/schemas"
import { MEALS, ORDER_STATUSES, ORDER_TYPES } from "./enums"

const statusSchema = z.enum(ORDER_STATUSES)

export const orderSubmissionSchema = z.object({
  draftId: idSchema,
  teamId: idSchema,
  type: z.enum(ORDER_TYPES),
  serviceDate: dateSchema,
  employeeIds: z
    .array(idSchema)
    .min(1, "Marque pelo menos uma pessoa.")
    .max(
      MAX_PEOPLE_PER_ORDER,
      `Um pedido pode ter até ${formatNumber(MAX_PEOPLE_PER_ORDER)} pessoas.`
    )
    .refine(
      hasUniqueValues,
      "A mesma pessoa aparece mais de uma vez no pedido."
    ),
  supplierId: idSchema.nullish(),
  requestedTime: timeSchema.nullish(),
  note: noteSchema,
})
export type OrderSubmission = z.infer<typeof orderSubmissionSchema>

export const statusChangeSchema = z.object({
  expectedStatus: statusSchema,
  toStatus: statusSchema,
  reason: noteSchema,
})
export type StatusChange = z.infer<typeof statusChangeSchema>

export const orderQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  teamId: idFilterSchema,
  supplierId: idFilterSchema,
  employeeId: idFilterSchema,
  createdBy: idFilterSchema,
  status: createFilterSchema(statusSchema),
  type: createFilterSchema(z.enum(ORDER_TYPES)),
  orderNumber: createFilterSchema(z.coerce.number().pipe(z.int32())),
  /** Orders that include one of these meals, at one of `unitPriceCents`. */
  meal: createFilterSchema(z.enum(MEALS)),
  unitPriceCents: createFilterSchema(z.coerce.number().pipe(z.int32())),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  isOverdue: booleanFilterSchema,
  hasRating: booleanFilterSchema,
  /** An order number, an employee's name or a registration. */
  searchText: searchTextSchema,
})
export type OrderQuery = z.infer<typeof orderQuerySchema>

const statusEventSchema = z.object({
  fromStatus: statusSchema.nullable(),
  toStatus: statusSchema,
  userId: z.string(),
  userName: z.string(),
  userRole: z.enum(ROLES),
  reason: z.string().nullable(),
  at: z.string(),
})
export type StatusEvent = z.infer<typeof statusEventSchema>

const orderPersonSchema = z.object({
  employeeId: z.string(),
  nameSnapshot: z.string(),
  registrationSnapshot: z.string(),
  /** The employee's own team at submit, which may differ from the order's. */
  teamId: z.string(),
  teamName: z.string(),
})
export type OrderPerson = z.infer<typeof orderPersonSchema>

/** An order in a list. */
export const orderSummarySchema = z.object({
  id: z.string(),
  orderNumber: z.number(),
  companyId: z.string(),
  companyName: z.string(),
  frontId: z.string(),
  frontName: z.string(),
  teamId: z.string(),
  teamName: z.string(),
  supplierId: z.string(),
  supplierName: z.string(),
  type: z.enum(ORDER_TYPES),
  serviceDate: z.string(),
  requestedTime: z.string(),
  note: z.string().nullable(),
  status: statusSchema,
  coffeeQty: z.number(),
  lunchQty: z.number(),
  dinnerQty: z.number(),
  iceLiters: z.number(),
  iceBottles: z.number(),
  pricesCents: mealPricesSchema,
  totalCents: z.number(),
  createdBy: z.string(),
  createdAt: z.string(),
  hasRating: z.boolean(),
  people: z.array(
    orderPersonSchema.pick({ employeeId: true, nameSnapshot: true })
  ),
})
export type OrderSummary = z.infer<typeof orderSummarySchema>

export const orderSchema = orderSummarySchema.extend({
  supplierPhone: z.string().nullable(),
  iceLitersPerPerson: z.number(),
  bottleLiters: z.number(),
  /** Minutes from the requested time to Ready; negative when early. */
  readyDelayMinutes: z.number().nullable(),
  people: z.array(orderPersonSchema),
  statusEvents: z.array(statusEventSchema),
})
export type Order = z.infer<typeof orderSchema>
