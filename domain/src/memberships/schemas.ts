import * as z from "zod"

import { ROLES } from "../access/roles"
import {
  emailSchema,
  idSchema,
  nameSchema,
  newRecordSchema,
} from "../api/fields"
import {
  createFilterSchema,
  idFilterSchema,
  pageQuerySchema,
} from "../api/lists"
import { frontIdsSchema } from "../fronts/schemas"

const ROLE_MESSAGE = "Escolha o perfil."

const roleSchema = z.enum(ROLES, ROLE_MESSAGE)

export const membershipSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  userId: z.string(),
  email: z.string(),
  name: z.string(),
  role: roleSchema,
  frontIds: z.array(z.string()),
  supplierId: z.string().nullable(),
})
export type Membership = z.infer<typeof membershipSchema>

const noSupplierSchema = z
  .null("Só o perfil Restaurante é ligado a um restaurante.")
  .default(null)

/** A role, with the fronts and the supplier that it allows. */
export const accessSchema = z.discriminatedUnion(
  "role",
  [
    z.object({
      role: z.literal("admin"),
      frontIds: frontIdsSchema.max(
        0,
        "O administrador sempre acessa todas as frentes."
      ),
      supplierId: noSupplierSchema,
    }),
    z.object({
      role: z.literal("restaurant"),
      frontIds: frontIdsSchema,
      supplierId: z.string("Escolha o restaurante.").pipe(idSchema),
    }),
    z.object({
      role: z.enum(["supervisor", "management", "spectator"]),
      frontIds: frontIdsSchema,
      supplierId: noSupplierSchema,
    }),
  ],
  ROLE_MESSAGE
)
export type Access = z.infer<typeof accessSchema>

export const newMembershipSchema = newRecordSchema
  .extend({ name: nameSchema, email: emailSchema })
  .and(accessSchema)
export type NewMembership = z.infer<typeof newMembershipSchema>

/** The updated membership must also satisfy `accessSchema`. */
export const membershipUpdateSchema = z
  .object({
    name: nameSchema,
    /** Accepted only when it is unchanged. */
    email: emailSchema,
    role: roleSchema,
    frontIds: frontIdsSchema,
    supplierId: idSchema.nullable(),
    /** Ignoring `false` would leave an access that the caller believes revoked. */
    active: z.literal(true, "Um acesso não é desativado. Remova-o."),
  })
  .partial()
export type MembershipUpdate = z.infer<typeof membershipUpdateSchema>

export const membershipQuerySchema = pageQuerySchema.extend({
  companyId: idFilterSchema,
  role: createFilterSchema(roleSchema),
})
export type MembershipQuery = z.infer<typeof membershipQuerySchema>
