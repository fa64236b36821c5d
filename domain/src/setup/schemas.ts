import * as z from "zod"

/** What a company needs before its first order, in the order it is offered. */
export const SETUP_STEPS = [
  "prices",
  "front",
  "team",
  "employees",
  "supplier",
  "restaurantUser",
  "supervisor",
] as const
export type SetupStep = (typeof SETUP_STEPS)[number]

export const setupSchema = z.object({
  /** Empty once a team can order, and from the company's first order on. */
  missingSteps: z.array(z.enum(SETUP_STEPS)),
  /** The records that the missing steps refer to. */
  frontId: z.string().nullable(),
  teamId: z.string().nullable(),
  supplierId: z.string().nullable(),
})
export type Setup = z.infer<typeof setupSchema>
