import type { ListFilters } from "@matula/domain/api/lists"
import type {
  NewTeam,
  Team,
  TeamBatch,
  TeamBatchResult,
  TeamQuery,
  TeamUpdate,
} from "@matula/domain/teams/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const teamsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTeams: build.query<Team[], ListFilters<TeamQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/teams", filters),
      providesTags: ["Company"],
    }),
    createTeam: build.mutation<Team, NewTeam>({
      query: (data) => ({ method: "POST", url: "/teams", data }),
      invalidatesTags: ["Company"],
    }),
    createTeams: build.mutation<TeamBatchResult, TeamBatch>({
      query: (data) => ({ method: "POST", url: "/teams/batch", data }),
      invalidatesTags: ["Company"],
    }),
    updateTeam: build.mutation<Team, TeamUpdate & { id: string }>({
      query: ({ id, ...data }) => ({
        method: "PATCH",
        url: `/teams/${id}`,
        data,
      }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const {
  useListTeamsQuery,
  useCreateTeamMutation,
  useCreateTeamsMutation,
  useUpdateTeamMutation,
} = teamsApi
