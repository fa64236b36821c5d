import type { ListFilters } from "@matula/domain/api/lists"
import type { Front, FrontQuery } from "@matula/domain/fronts/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const frontsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFronts: build.query<Front[], ListFilters<FrontQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/fronts", filters),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListFrontsQuery } = frontsApi
