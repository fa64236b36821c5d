import type { ListFilters } from "@matula/domain/api/lists"
import type {
  Front,
  FrontQuery,
  FrontUpdate,
  NewFront,
} from "@matula/domain/fronts/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const frontsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listFronts: build.query<Front[], ListFilters<FrontQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/fronts", filters),
      providesTags: ["Company"],
    }),
    createFront: build.mutation<Front, NewFront>({
      query: (data) => ({ method: "POST", url: "/fronts", data }),
      invalidatesTags: ["Company"],
    }),
    updateFront: build.mutation<Front, FrontUpdate & { id: string }>({
      query: ({ id, ...data }) => ({
        method: "PATCH",
        url: `/fronts/${id}`,
        data,
      }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const {
  useListFrontsQuery,
  useCreateFrontMutation,
  useUpdateFrontMutation,
} = frontsApi
