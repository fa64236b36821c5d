import * as z from "zod"

import { dateSchema } from "../api/fields"
import {
  createFilterSchema,
  idFilterSchema,
  pageQuerySchema,
  searchTextSchema,
} from "../api/lists"

const auditKindSchema = z.enum([
  "settings",
  "front",
  "team",
  "employee",
  "supplier",
  "membership",
  "import",
])
export type AuditKind = z.infer<typeof auditKindSchema>

const auditActionSchema = z.enum(["created", "updated", "removed"])
export type AuditAction = z.infer<typeof auditActionSchema>

/** The label and the values are pt-BR text, frozen when the change is made. */
const fieldChangeSchema = z.object({
  label: z.string(),
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
})
export type FieldChange = z.infer<typeof fieldChangeSchema>

export const auditEntrySchema = z.object({
  id: z.number(),
  companyId: z.string(),
  userId: z.string(),
  userName: z.string(),
  kind: auditKindSchema,
  action: auditActionSchema,
  subjectId: z.string(),
  subjectName: z.string(),
  changes: z.array(fieldChangeSchema),
  at: z.string(),
})
export type AuditEntry = z.infer<typeof auditEntrySchema>

export const auditQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  kind: createFilterSchema(auditKindSchema),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
  /** The record's name, the user's name, or a changed field or value. */
  searchText: searchTextSchema,
})
export type AuditQuery = z.infer<typeof auditQuerySchema>
