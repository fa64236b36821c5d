import type {
  Membership,
  MembershipUpdate,
  NewMembership,
} from "@matula/domain/memberships/schemas"

import { api } from "./api"

const membershipsApi = api.injectEndpoints({
  endpoints: (build) => ({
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
  useCreateMembershipMutation,
  useUpdateMembershipMutation,
  useRemoveMembershipMutation,
} = membershipsApi
