import * as z from "zod"

import { dateSchema } from "../api/fields"
import { idFilterSchema } from "../api/lists"
import { employeeSchema } from "../employees/schemas"
import { MEALS, ORDER_TYPES } from "../orders/enums"
import { settingsSchema } from "../settings/schemas"
import { supplierSchema } from "../suppliers/schemas"

/**
 * What a supervisor needs to build an order for one team. It has no service
 * date, so a cached roster works offline for any date.
 */
export const rosterSchema = z.object({
  employees: z.array(
    employeeSchema.pick({ id: true, fullName: true, registration: true })
  ),
  settings: settingsSchema,
  suppliers: z.array(
    supplierSchema.pick({ id: true, name: true, pricesCents: true })
  ),
  /**
   * For each type, the team's orders of its last day up to today and of later
   * days. Latest first, without cancelled orders.
   */
  lastOrders: z.array(
    z.object({
      type: z.enum(ORDER_TYPES),
      serviceDate: z.string(),
      supplierId: z.string(),
      employeeIds: z.array(z.string()),
    })
  ),
  /** The people of `lastOrders` who are active in another team in scope. */
  guests: z.array(
    employeeSchema.pick({
      id: true,
      fullName: true,
      registration: true,
      teamId: true,
      teamName: true,
    })
  ),
})
export type Roster = z.infer<typeof rosterSchema>
export type RosterGuest = Roster["guests"][number]

export const reservationQuerySchema = z.object({
  serviceDate: dateSchema,
  teamId: idFilterSchema,
})
export type ReservationQuery = z.infer<typeof reservationQuerySchema>

/** The employees that one order, not cancelled, holds on a service date. */
const reservationSchema = z.object({
  orderNumber: z.number(),
  /** Null when the order is outside the caller's scope. */
  teamName: z.string().nullable(),
  type: z.enum(ORDER_TYPES),
  meals: z.array(z.enum(MEALS)),
  employeeIds: z.array(z.string()),
})
export type Reservation = z.infer<typeof reservationSchema>

export const reservationListSchema = z.object({
  reservations: z.array(reservationSchema),
})
