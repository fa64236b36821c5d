import * as z from "zod"

import { ORDER_STATUSES } from "../orders/enums"

/** The WebSocket close code for a token that has no session. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401

export const clientMessageSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("authenticate"),
    token: z.string(),
    deviceId: z.string(),
    /** Also subscribes to `company.updated` and `access.updated`. */
    includeCompanyEvents: z.boolean().optional(),
  }),
  z.object({ type: z.literal("ping") }),
])
export type ClientMessage = z.infer<typeof clientMessageSchema>

const orderEventSchema = z.object({
  type: z.enum(["order.created", "order.updated", "rating.created"]),
  companyId: z.string(),
  orderId: z.string(),
  orderNumber: z.number(),
  status: z.enum(ORDER_STATUSES),
  frontId: z.string(),
  supplierId: z.string(),
  serviceDate: z.string(),
  /** The user who submitted the order. */
  createdBy: z.string(),
  /** The user whose action caused this event. */
  actorUserId: z.string(),
})
export type OrderEvent = z.infer<typeof orderEventSchema>

/** An administrator changed the company's records or settings. */
const companyEventSchema = z.object({
  type: z.literal("company.updated"),
  companyId: z.string(),
})

export const publishedEventSchema = z.discriminatedUnion("type", [
  companyEventSchema,
  orderEventSchema,
])
export type PublishedEvent = z.infer<typeof publishedEventSchema>

export const serverMessageSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("authenticated") }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("access.updated") }),
  publishedEventSchema,
])
export type ServerMessage = z.infer<typeof serverMessageSchema>
