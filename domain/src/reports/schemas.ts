import * as z from "zod"

import { idFilterSchema, pageQuerySchema, searchTextSchema } from "../api/lists"
import { periodQuerySchema } from "../api/periodQuerySchema"
import { MEALS, ORDER_TYPES } from "../orders/enums"

export const EXPORT_FORMATS = ["csv", "pdf"] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export const EXPORT_GROUPINGS = [
  "day",
  "order",
  "front",
  "employee",
  "supplier",
] as const
export type ExportGrouping = (typeof EXPORT_GROUPINGS)[number]

export const reportQuerySchema = periodQuerySchema.safeExtend({
  companyId: idFilterSchema,
  frontId: idFilterSchema,
  teamId: idFilterSchema,
  supplierId: idFilterSchema,
})
export type ReportQuery = z.infer<typeof reportQuerySchema>

export const employeeCostQuerySchema = reportQuerySchema.safeExtend({
  ...pageQuerySchema.shape,
  searchText: searchTextSchema,
})
export type EmployeeCostQuery = z.infer<typeof employeeCostQuerySchema>

export const exportQuerySchema = reportQuerySchema.safeExtend({
  format: z.enum(EXPORT_FORMATS),
  groupBy: z.enum(EXPORT_GROUPINGS).default("day"),
})
export type ExportQuery = z.infer<typeof exportQuerySchema>

const orderTotalSchema = z.object({
  orderCount: z.number(),
  totalCents: z.number(),
})

/** Sums of frozen order values. A cancelled order adds nothing to them. */
const costTotalsSchema = orderTotalSchema.extend({
  byMeal: z.record(
    z.enum(MEALS),
    z.object({ quantity: z.number(), totalCents: z.number() })
  ),
})
export type CostTotals = z.infer<typeof costTotalsSchema>

const iceShape = { iceLiters: z.number(), iceBottles: z.number() }
const companyShape = { companyId: z.string(), companyName: z.string() }

const periodTotalsSchema = costTotalsSchema.extend({
  ...iceShape,
  pickedUp: orderTotalSchema,
  notPickedUp: orderTotalSchema,
  cancelledOrderCount: z.number(),
})
export type PeriodTotals = z.infer<typeof periodTotalsSchema>

const dayTotalsSchema = costTotalsSchema.extend({
  ...iceShape,
  serviceDate: z.string(),
})
export type DayTotals = z.infer<typeof dayTotalsSchema>

const recordTotalsSchema = costTotalsSchema.extend({
  id: z.string(),
  name: z.string(),
})

export const reportSchema = periodTotalsSchema.extend({
  /** The cost of the preceding period of the same length. */
  previousTotalCents: z.number(),
  /** Every day of the period. The other breakdowns are by descending cost. */
  byDay: z.array(dayTotalsSchema),
  byType: z.array(costTotalsSchema.extend({ type: z.enum(ORDER_TYPES) })),
  byCompany: z.array(recordTotalsSchema),
  byFront: z.array(recordTotalsSchema.extend(companyShape)),
  byTeam: z.array(recordTotalsSchema.extend(companyShape)),
  bySupplier: z.array(
    recordTotalsSchema.extend({
      /** Orders that have reached Ready. */
      readyOrderCount: z.number(),
      /** Those of them that were ready by their requested time. */
      onTimeOrderCount: z.number(),
    })
  ),
})
export type Report = z.infer<typeof reportSchema>

export const employeeCostSchema = recordTotalsSchema.extend({
  ...companyShape,
  registration: z.string(),
})
export type EmployeeCost = z.infer<typeof employeeCostSchema>

const statementLineSchema = z.object({
  ...companyShape,
  supplierId: z.string(),
  supplierName: z.string(),
  isPickedUp: z.boolean(),
  meal: z.enum(MEALS),
  unitPriceCents: z.number(),
  quantity: z.number(),
  totalCents: z.number(),
  /** The first and the last service date of the line's orders. */
  startDate: z.string(),
  endDate: z.string(),
})
export type StatementLine = z.infer<typeof statementLineSchema>

/** A list whose only page has every line. */
export const supplierStatementSchema = periodTotalsSchema.extend({
  items: z.array(statementLineSchema),
  nextCursor: z.null(),
})
export type SupplierStatement = z.infer<typeof supplierStatementSchema>
