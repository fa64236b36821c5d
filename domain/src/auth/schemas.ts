import * as z from "zod"

import { ROLES } from "../access/roles"
import { emailSchema } from "../api/fields"

export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 10

const INVALID_CODE_MESSAGE = `Informe os ${CODE_LENGTH} dígitos do código.`

export const codeRequestSchema = z.object({ email: emailSchema })
export type CodeRequest = z.infer<typeof codeRequestSchema>

export const codeVerificationSchema = z.object({
  email: emailSchema,
  code: z
    .string(INVALID_CODE_MESSAGE)
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .regex(/^\d+$/, INVALID_CODE_MESSAGE)
    .length(CODE_LENGTH, INVALID_CODE_MESSAGE),
})
export type CodeVerification = z.infer<typeof codeVerificationSchema>

const sessionMembershipSchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  /** The user's name in this company, as its administrator typed it. */
  name: z.string(),
  role: z.enum(ROLES),
  frontIds: z.array(z.string()),
  supplierId: z.string().nullable(),
})
export type SessionMembership = z.infer<typeof sessionMembershipSchema>

export const sessionSchema = z.object({
  user: z.object({ id: z.string(), email: z.string(), name: z.string() }),
  memberships: z.array(sessionMembershipSchema),
})
export type Session = z.infer<typeof sessionSchema>

export const newSessionSchema = sessionSchema.extend({ token: z.string() })
export type NewSession = z.infer<typeof newSessionSchema>
