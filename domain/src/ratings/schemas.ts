import * as z from "zod"

import { hasUniqueValues, idSchema, noteSchema } from "../api/fields"
import { booleanFilterSchema, pageQuerySchema } from "../api/lists"
import { MAX_PHOTOS_PER_RATING } from "../limits"
import { photoSchema } from "../media/schemas"
import { orderQuerySchema, orderSummarySchema } from "../orders/schemas"
import { CRITERION_CODES } from "./criteria"

const INCOMPLETE_MESSAGE = "Responda aos seis critérios, uma vez cada."

const criterionCodeSchema = z.enum(CRITERION_CODES)

export const ratingSubmissionSchema = z.object({
  criteria: z
    .array(
      z.object({
        code: criterionCodeSchema,
        compliant: z.boolean(INCOMPLETE_MESSAGE),
        comment: noteSchema,
      }),
      INCOMPLETE_MESSAGE
    )
    .length(CRITERION_CODES.length, INCOMPLETE_MESSAGE)
    .refine(
      (criteria) => hasUniqueValues(criteria.map(({ code }) => code)),
      INCOMPLETE_MESSAGE
    ),
  note: noteSchema,
  mediaIds: z
    .array(idSchema)
    .max(
      MAX_PHOTOS_PER_RATING,
      `Uma avaliação pode ter até ${MAX_PHOTOS_PER_RATING} fotos.`
    )
    .refine(
      hasUniqueValues,
      "A mesma foto aparece mais de uma vez na avaliação."
    )
    .default([]),
})
export type RatingSubmission = z.infer<typeof ratingSubmissionSchema>

/** These filters select the rated order; the period follows its service date. */
export const complianceQuerySchema = orderQuerySchema.pick({
  companyId: true,
  frontId: true,
  teamId: true,
  supplierId: true,
  createdBy: true,
  startDate: true,
  endDate: true,
})
export type ComplianceQuery = z.infer<typeof complianceQuerySchema>

export const ratingQuerySchema = pageQuerySchema.extend({
  ...complianceQuerySchema.shape,
  /** False selects the ratings with at least one non-compliant criterion. */
  isCompliant: booleanFilterSchema,
})
export type RatingQuery = z.infer<typeof ratingQuerySchema>

const criterionSchema = z.object({
  code: criterionCodeSchema,
  compliant: z.boolean(),
  comment: z.string().nullable(),
})
export type Criterion = z.infer<typeof criterionSchema>

export const ratingSchema = z.object({
  id: z.string(),
  orderId: z.string(),
  order: orderSummarySchema.pick({
    orderNumber: true,
    companyId: true,
    companyName: true,
    frontName: true,
    teamName: true,
    supplierId: true,
    supplierName: true,
    type: true,
    serviceDate: true,
  }),
  userId: z.string(),
  userName: z.string(),
  criteria: z.array(criterionSchema),
  note: z.string().nullable(),
  photos: z.array(photoSchema),
  createdAt: z.string(),
})
export type Rating = z.infer<typeof ratingSchema>

const complianceSchema = z.object({
  ratingCount: z.number(),
  /** For each criterion, the number of ratings that found it compliant. */
  compliantCounts: z.record(criterionCodeSchema, z.number()),
})
export type Compliance = z.infer<typeof complianceSchema>

export const complianceReportSchema = complianceSchema.extend({
  /** A supplier of several companies has one entry for each. */
  bySupplier: z.array(
    complianceSchema.extend({
      companyId: z.string(),
      companyName: z.string(),
      supplierId: z.string(),
      supplierName: z.string(),
    })
  ),
})
export type ComplianceReport = z.infer<typeof complianceReportSchema>
