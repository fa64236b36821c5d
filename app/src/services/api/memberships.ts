import type { ListFilters } from "@matula/domain/api/lists"
import type {
  Membership,
  MembershipQuery,
  MembershipUpdate,
  NewMembership,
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
    createMembership: build.mutation<Membership, NewMembership>({
      query: (data) => ({ method: "POST", url: "/memberships", data }),
      invalidatesTags: ["Company"],
    }),
    updateMembership: build.mutation<
      Membership,
      MembershipUpdate & { id: string }
    >({
      query: ({ id, ...data }) => ({
        method: "PATCH",
        url: `/memberships/${id}`,
        data,
      }),
      invalidatesTags: ["Company"],
    }),
    removeMembership: build.mutation<null, string>({
      query: (id) => ({ method: "DELETE", url: `/memberships/${id}` }),
      invalidatesTags: ["Company"],
    }),
  }),
})

export const {
  useListMembershipsQuery,
  useCreateMembershipMutation,
  useUpdateMembershipMutation,
  useRemoveMembershipMutation,
} = membershipsApi
