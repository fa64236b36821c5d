import type { ListFilters } from "@matula/domain/api/lists"
import type {
  Membership,
  MembershipQuery,
} from "@matula/domain/memberships/schemas"

import { api } from "./api"
import { fetchAllPages } from "./paging"

const membershipsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMemberships: build.query<Membership[], ListFilters<MembershipQuery>>({
      queryFn: (filters, _api, _options, sendRequest) =>
        fetchAllPages(sendRequest, "/memberships", filters),
      providesTags: ["Company"],
    }),
  }),
})

export const { useListMembershipsQuery } = membershipsApi
