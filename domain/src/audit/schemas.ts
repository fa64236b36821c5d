import * as z from "zod"

export const AUDIT_KINDS = [
  "settings",
  "front",
  "team",
  "employee",
  "supplier",
  "membership",
  "import",
] as const
export type AuditKind = (typeof AUDIT_KINDS)[number]

export const AUDIT_ACTIONS = ["created", "updated", "removed"] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

/** The label and the values are pt-BR text, frozen when the change is made. */
export const fieldChangeSchema = z.object({
  label: z.string(),
  oldValue: z.string().nullable(),
  newValue: z.string().nullable(),
})
export type FieldChange = z.infer<typeof fieldChangeSchema>
