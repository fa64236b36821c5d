import * as z from "zod"

import { idFilterSchema } from "../api/lists"
import { frontSchema } from "../fronts/schemas"
import { ORDER_STATUSES } from "../orders/enums"
import { teamSchema } from "../teams/schemas"

export const dashboardQuerySchema = z.object({ companyId: idFilterSchema })
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>

const dashboardTotalsSchema = z.object({
  /** From the 1st through today, without cancelled orders. */
  monthCostCents: z.number(),
  /** Today's orders. */
  orderCountByStatus: z.record(z.enum(ORDER_STATUSES), z.number()),
  /** Today's orders that are not ready at their requested time. */
  overdueOrderCount: z.number(),
  /** Orders of earlier dates that were neither picked up nor cancelled. */
  earlierUnfinishedOrderCount: z.number(),
})
export type DashboardTotals = z.infer<typeof dashboardTotalsSchema>

const dashboardTeamSchema = teamSchema
  .pick({
    id: true,
    name: true,
    supervisorName: true,
    activeEmployeeCount: true,
  })
  .extend({
    /** It has active employees, and no order today other than cancelled ones. */
    isMissingOrder: z.boolean(),
  })
export type DashboardTeam = z.infer<typeof dashboardTeamSchema>

const dashboardFrontSchema = frontSchema.extend({
  ...dashboardTotalsSchema.shape,
  companyName: z.string(),
  /** The people in today's orders, each counted once. */
  peopleCount: z.number(),
  /** The active teams, sorted by name. */
  teams: z.array(dashboardTeamSchema),
})
export type DashboardFront = z.infer<typeof dashboardFrontSchema>

export const dashboardSchema = dashboardTotalsSchema.extend({
  /** Today, by the server's clock. */
  date: z.string(),
  companies: z.array(
    z.object({ id: z.string(), name: z.string(), monthCostCents: z.number() })
  ),
  /** Sorted by name. Inactive fronts are included, since they may have a cost. */
  fronts: z.array(dashboardFrontSchema),
})
export type Dashboard = z.infer<typeof dashboardSchema>
