import { idParamsSchema } from "@matula/domain/api/parameters"
import {
  reservationListSchema,
  reservationQuerySchema,
  rosterSchema,
} from "@matula/domain/rosters/schemas"

import type { ApiServer, ServerContext } from "../context"
import { getRoster } from "./getRoster"
import { listReservations } from "./listReservations"

export function registerRosterRoutes(
  api: ApiServer,
  { db, clock }: ServerContext
): void {
  api.get(
    "/teams/:id/roster",
    { schema: { params: idParamsSchema, response: { 200: rosterSchema } } },
    ({ scope, params }) => getRoster(db, scope, params.id, clock.now())
  )

  api.get(
    "/reservations",
    {
      schema: {
        querystring: reservationQuerySchema,
        response: { 200: reservationListSchema },
      },
    },
    async ({ scope, query }) => ({
      reservations: await listReservations(db, scope, query),
    })
  )
}
