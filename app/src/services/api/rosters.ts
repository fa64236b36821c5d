import type {
  Reservation,
  ReservationQuery,
  Roster,
} from "@matula/domain/rosters/schemas"

import { api } from "./api"

const rostersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRoster: build.query<Roster, string>({
      query: (teamId) => ({ url: `/teams/${teamId}/roster` }),
      providesTags: ["Company", "Orders"],
    }),
    listReservations: build.query<Reservation[], ReservationQuery>({
      query: (params) => ({ url: "/reservations", params }),
      transformResponse: (body: { reservations: Reservation[] }) =>
        body.reservations,
      providesTags: ["Company", "Orders"],
    }),
  }),
})

export const { useGetRosterQuery, useListReservationsQuery } = rostersApi
