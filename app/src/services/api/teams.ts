import type { ListFilters } from "@matula/domain/api/lists"
import type { Team, TeamQuery } from "@matula/domain/teams/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const teamsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTeams: build.query<Team[], ListFilters<TeamQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/teams", filters),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListTeamsQuery } = teamsApi
